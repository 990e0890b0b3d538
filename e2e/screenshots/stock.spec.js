const { SEED, test } = require('../support/fixtures');
const { createPhoneNumber } = require('../support/shop');
const { addStock, addStore } = require('../support/stock');

const LONG_NAME = 'Extra virgin olive oil from the southern hills, cold pressed, family reserve 5 l';

test.use({ isSeeded: true });

test('stock and history', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.openFromMore('Stock');
  await phone.saveScreenshot('stock-all');
  await phone.tap(/^Below minimum/, 'radio');
  await phone.saveScreenshot('stock-low');
  await phone.tap(/^Negative/, 'radio');
  await phone.tap(/Mate soda/);
  await phone.saveScreenshot('stock-history');
  await phone.tap('Adjust');
  await phone.tap('Correction', 'radio');
  await phone.tap('Add', 'radio');
  await phone.fill('Quantity', '12');
  await phone.saveScreenshot('stock-adjustment');
  await phone.tap('Back');
  await phone.tap('Discard');
  await phone.setOffline(true);
  await phone.tap('Riverside', 'radio');
  await phone.saveScreenshot('stock-history-offline');
  await phone.tap('Back');
  await phone.saveScreenshot('stock-offline');
});

test("a product's stock", async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.tap('Products', 'tab');
  await phone.fill('Name or barcode', 'Mate soda');
  await phone.tap(/Mate soda/);
  await phone.getControl('Adjust').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('stock-product');
});

test('transfer', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.openFromMore('Transfer stock');
  await phone.saveScreenshot('stock-transfer-empty');
  for (const name of ['Mate soda', 'milk']) {
    await phone.fill('Add a product', name);
    await phone.getControl(new RegExp(name, 'i')).first().click();
  }
  await phone.saveScreenshot('stock-transfer');
  await phone.tap('Transfer 2 products');
  await phone.saveScreenshot('stock-transfer-review');
});

test('reorder', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.openFromMore('Reorder list');
  await phone.saveScreenshot('stock-reorder');
  await phone.tap('Share as a file');
  await phone.saveScreenshot('stock-reorder-share');
});

test('register settings', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.openFromMore('Tax and register');
  await phone.saveScreenshot('stock-register');
  await phone.tap('Add a scale label');
  await phone.saveScreenshot('stock-register-scale');
  await phone.tap('Done');
  await phone.getControl('Add a scale label').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('stock-register-end');
});

test('sample history', async ({ phone }) => {
  await phone.signIn(createPhoneNumber());
  await phone.openFromMore('Stock');
  await phone.tap(/Bananas/);
  await phone.expectText('42.5 kg left');
  await phone.saveScreenshot('stock-sample-history');
});

test('empty shop', async ({ phone, shop }) => {
  await phone.signIn(shop.ownerPhone);
  const screenshotNamesByEntry = {
    Stock: 'stock-empty',
    'Transfer stock': 'stock-transfer-one-store',
    'Reorder list': 'stock-reorder-empty',
  };
  for (const [entry, name] of Object.entries(screenshotNamesByEntry)) {
    await phone.openFromMore(entry);
    await phone.saveScreenshot(name);
    await phone.tap('Back');
  }
});

test('long names and large figures', async ({ phone, shop }) => {
  const fields = { name: LONG_NAME, unit: 'kg', salePrice: 999, purchasePrice: 999, minStock: 999_999 };
  const product = await shop.addProduct(fields);
  const store = await addStore(shop, LONG_NAME);
  await addStock(shop, product, 123_456.789, store.id);
  await addStock(shop, product, -12_345.678);
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore('Stock');
  await phone.saveScreenshot('stock-long-all');
  await phone.tap(/^Below minimum/, 'radio');
  await phone.saveScreenshot('stock-long-low');
  await phone.tap(/123,456/);
  await phone.saveScreenshot('stock-long-history');
  await phone.tap('Back');
  await phone.tap(/Reorder$/);
  await phone.saveScreenshot('stock-long-reorder');
});
