const { scanIntoDraft, typeQuantity } = require('../support/drafts');
const { SEED, test } = require('../support/fixtures');

test.use({ isSeeded: true });

const LONG_NAME = 'Extra virgin cold-pressed olive oil from the hills above Kalamata, 5 litre drums';

test('a stock clerk counts', async ({ phone, server }) => {
  const products = await server.query(
    "SELECT name, barcodes FROM products WHERE active AND tracks_stock AND unit = 'pcs' AND barcodes <> '[]' ORDER BY name LIMIT 4",
  );
  await phone.signIn(SEED.stockClerkPhone);
  await phone.expectNoText('–');
  await phone.openFromMore('Counts');
  await phone.tap('New count');
  await phone.saveScreenshot('counts-new');
  await phone.tap(/^Full count/);
  await phone.saveScreenshot('counts-editor-empty');
  await phone.tap('Scan barcode');
  await phone.scan(...products.map(({ barcodes }) => barcodes[0]));
  await phone.saveScreenshot('counts-scanner');
  await phone.tap(/^Done · /);
  await typeQuantity(phone, products[3].name, '240');
  await phone.saveScreenshot('counts-editor');
  await phone.tap('Review');
  await phone.saveScreenshot('counts-review');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap('Review');
  await phone.saveScreenshot('counts-review-offline');
});

test('an owner posts a count with a long name and a large amount', async ({ phone, shop }) => {
  await shop.addProduct({ name: LONG_NAME, salePrice: 1, purchasePrice: 1234567, barcodes: ['OIL'] });
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  await phone.openFromMore('Counts');
  await phone.saveScreenshot('counts-list-empty');
  await phone.tap('New count');
  await phone.tap(/^Partial count/);
  await scanIntoDraft(phone, 'OIL');
  await typeQuantity(phone, 'Extra', '120');
  await phone.tap('Review');
  await phone.saveScreenshot('counts-review-long');
  await phone.tap('Post count');
  await phone.saveScreenshot('counts-post');
  await phone.tap('Post');
  await phone.expectText('Started by');
  await phone.saveScreenshot('counts-posted');
  await phone.tap('Back');
  await phone.saveScreenshot('counts-list');
});
