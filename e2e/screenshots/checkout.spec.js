const { readFile } = require('node:fs/promises');

const { SEED, test } = require('../support/fixtures');

test.use({ isSeeded: true });

test('checkout', async ({ phone, server }) => {
  const products = await server.query(
    "SELECT barcodes FROM products WHERE active AND unit = 'pcs' AND barcodes <> '[]' ORDER BY name LIMIT 4",
  );
  await phone.signIn(SEED.ownerPhone);
  await phone.expectNoText('–');
  await phone.tap('Sell');
  await phone.saveScreenshot('checkout-empty');
  await phone.tap('Scan barcode');
  await phone.scan(...products.map(({ barcodes }) => barcodes[0]));
  await phone.saveScreenshot('checkout-scanner');
  await phone.tap(/^Done/);
  await phone.setOffline(true);
  await phone.saveScreenshot('checkout-offline');
  await phone.tap(/^Pay/);
  await phone.tapKeys('2000');
  await phone.saveScreenshot('checkout-payment');
  await phone.tap('Finish sale');
  await phone.saveScreenshot('checkout-summary');
  await phone.tap('New sale');
  await phone.saveScreenshot('checkout-last-sale');
});

test('discounts, parked carts and split payment', async ({ phone, shop }) => {
  await shop.request('PATCH', '/organization', { defaultTaxRate: 19, taxIncluded: false });
  await shop.addProduct({ name: 'Sourdough loaf', salePrice: 420, taxRate: 7, category: 'Bakery' });
  await shop.addProduct({ name: 'Flowers', salePrice: 0, asksPrice: true, category: 'Garden' });
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Sell');
  await phone.tap('Browse');
  await phone.saveScreenshot('checkout-browse');
  await phone.tap(/Sourdough loaf/);
  await phone.tap('Park the cart');
  await phone.tap('1 parked');
  await phone.saveScreenshot('checkout-parked');
  await phone.tap(/^Sourdough loaf/);
  await phone.tap('Flowers');
  await phone.fill('Price', '12');
  await phone.saveScreenshot('checkout-price');
  await phone.tap('Done');
  await phone.tap(/^Flowers €/);
  await phone.fill('Percent off', '25');
  await phone.saveScreenshot('checkout-discount');
  await phone.tap('Apply discount');
  await phone.saveScreenshot('checkout-discounted');
  await phone.tap('More actions');
  await phone.saveScreenshot('checkout-menu');
  await phone.getControl('Close').click({ position: { x: 10, y: 10 } });
  await phone.tap('Scan barcode');
  await phone.scan('96385074');
  await phone.saveScreenshot('checkout-unknown');
  await phone.tap(/^Done/);
  await phone.tap(/^Pay/);
  await phone.tap('Split', 'radio');
  await phone.tapKeys('1000');
  await phone.saveScreenshot('checkout-split-card');
  await phone.tap('Approved, take the cash');
  await phone.tapKeys('1000');
  await phone.saveScreenshot('checkout-split-cash');
  await phone.tap('Finish sale');
  await phone.getText('Change given').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('checkout-summary-split');
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Print')]);
  await phone.page.setContent(await readFile(await download.path(), 'utf8'));
  await phone.saveScreenshot('checkout-printed-receipt');
});

test('long names and large amounts', async ({ phone, shop }) => {
  const name = 'Extra virgin olive oil from the first cold pressing, in a decorated ceramic jug';
  await shop.addProduct({ name, salePrice: 987_654_321, taxRate: 19 });
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Sell');
  await phone.tap(name);
  await phone.saveScreenshot('checkout-long');
  await phone.tap(/^Pay/);
  await phone.tap('Finish sale');
  await phone.saveScreenshot('checkout-long-summary');
});
