const { scanIntoDraft, setExpectedQuantity, startReceipt, typeQuantity } = require('../support/drafts');
const { SEED, test } = require('../support/fixtures');

test.use({ isSeeded: true });

const LONG_NAME = 'Extra virgin cold-pressed olive oil from the hills above Kalamata, 5 litre drums';

test('receiving', async ({ phone, server }) => {
  const products = await server.query(
    "SELECT name, barcodes FROM products WHERE active AND unit = 'pcs' AND barcodes <> '[]' ORDER BY name LIMIT 3",
  );
  await phone.signIn(SEED.ownerPhone);
  await phone.expectNoText('–');
  await phone.openFromMore('Receiving');
  await phone.saveScreenshot('receiving-list');
  await phone.page
    .getByRole('button', { name: /Northgate/ })
    .first()
    .click();
  await phone.expectText('All changes synced');
  await phone.page.mouse.move(160, 300);
  await phone.page.mouse.wheel(0, 600);
  await phone.saveScreenshot('receiving-editor-scrolled');
  await phone.tap('Back');
  await phone.tap('New receipt');
  await phone.saveScreenshot('receiving-new');
  await phone.tap('Back');
  await startReceipt(phone, 'Valley Dairy', 'VD-90871');
  await phone.saveScreenshot('receiving-editor-empty');
  await phone.fill('Add by name or code', 'milk');
  await phone.saveScreenshot('receiving-search');
  await phone.tap('Clear');
  await phone.tap('Scan barcode');
  await phone.scan(...products.map(({ barcodes }) => barcodes[0]));
  await phone.saveScreenshot('receiving-scanner');
  await phone.tap(/^Done · /);
  await typeQuantity(phone, products[2].name, '9');
  await setExpectedQuantity(phone, products[2].name, '12');
  await setExpectedQuantity(phone, products[1].name, '1');
  await phone.tap(new RegExp(`^Cost of ${products[0].name}`));
  await phone.fill('Cost per piece', '45');
  await phone.saveScreenshot('receiving-line');
  await phone.tap('Save');
  await phone.expectText('All changes synced');
  await phone.saveScreenshot('receiving-editor');
  await phone.tap('More actions');
  await phone.saveScreenshot('receiving-menu');
  await phone.tap(/^Edit supplier/);
  await phone.saveScreenshot('receiving-supplier');
  await phone.tap('Save');
  await phone.tap('Post');
  await phone.expectText('Post this receipt?');
  await phone.saveScreenshot('receiving-post');
  await phone.tap('Post anyway');
  await phone.expectText('Started by');
  await phone.saveScreenshot('receiving-posted');
  await phone.tap('More actions');
  await phone.tap(/^Reverse receipt/);
  await phone.saveScreenshot('receiving-reverse');
});

test('receiving offline, with long names and large amounts', async ({ phone, shop }) => {
  await shop.addProduct({ name: LONG_NAME, salePrice: 1, purchasePrice: 123456789, barcodes: ['OIL'] });
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  await phone.openFromMore('Receiving');
  await phone.saveScreenshot('receiving-list-empty');
  await phone.setOffline(true);
  await startReceipt(phone, LONG_NAME, 'INV-2027-000018842');
  await scanIntoDraft(phone, 'OIL');
  await setExpectedQuantity(phone, 'Extra', '12000');
  await phone.saveScreenshot('receiving-editor-long');
  await typeQuantity(phone, 'Extra', '9000');
  await phone.tap('Scan barcode');
  await phone.scan('4006381333931');
  await phone.saveScreenshot('receiving-scanner-unknown');
  await phone.tap(/^Done · /);
  await phone.tap('Back');
  await phone.saveScreenshot('receiving-list-offline');

  // The total is above the largest amount, so the server refuses the queued edits.
  await phone.setOffline(false);
  await phone.tap(/Needs attention/);
  await phone.saveScreenshot('receiving-editor-refused');
  await phone.tap(/^Unknown barcode/);
  await phone.saveScreenshot('receiving-unknown');
  await phone.tap(/^Remove from receipt/);
  await phone.tap(/could not be synced/);
  await phone.saveScreenshot('receiving-refusal');
  await phone.tap(/^Undo/);
  await phone.expectText('Undo the changes that did not sync?');
  await phone.tap(/^Undo/);
  await phone.saveScreenshot('receiving-discarded');
});
