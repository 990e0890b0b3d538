const { signInAsCashier } = require('../support/cashier');
const { placeOrder } = require('../support/documents');
const { SEED, test } = require('../support/fixtures');

const LONG_NAME = 'The Very Long Named Neighborhood Cooperative Society of Fine Food and Fair Trade';

test.use({ isSeeded: true });

test('orders', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.tap('Orders', 'tab');
  await phone.saveScreenshot('orders-list');
  await phone.tap(/^Ready/, 'radio');
  await phone
    .getControl(/^#\d+ Ready/)
    .first()
    .click();
  await phone.saveScreenshot('orders-detail');
  await phone.tap('Cancel order');
  await phone.saveScreenshot('orders-cancel');
  await phone.tap('Keep order');
  await phone.tap('Back');
  await phone.tap('New order');
  await phone.tap('Place order');
  await phone.saveScreenshot('orders-editor-errors');
  await phone.expectNoText('Check the marked fields');
  await phone.fill('Customer name', 'Café Lumen');
  await phone.tap('Add product');
  await phone.fill('Name or barcode', 'ban');
  await phone.saveScreenshot('orders-product-picker');
  await phone.tap(/^Bananas/);
  await phone.fill('Weight in kg', '1.5');
  await phone.saveScreenshot('orders-weight');
  await phone.tap('Done');
  await phone.getControl('Scan').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('orders-editor');
});

test("a cashier's pickups", async ({ phone }) => {
  await signInAsCashier(phone, SEED.storeCode, SEED.cashierPin);
  await phone.tap('Pickups');
  await phone.saveScreenshot('orders-pickups');
  await phone.getControl(/^#/).first().click();
  await phone.tap('Hand over');
  await phone.saveScreenshot('orders-hand-over');
});

test('order states', async ({ phone, shop }) => {
  const product = await shop.addProduct({ name: LONG_NAME, salePrice: 123456789, barcodes: ['4006381333931'] });
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Orders', 'tab');
  await phone.saveScreenshot('orders-empty');
  await placeOrder(shop, product, {
    customerName: LONG_NAME,
    customerPhone: '+442079460000',
    isPickup: false,
    statuses: ['confirmed'],
  });
  await phone.expectText('#1');
  await phone.saveScreenshot('orders-long-list');
  await phone.tap(/^#1/);
  await phone.tap('Edit order');
  await phone.tap('Scan');
  await phone.scan('4006381333931');
  await phone.saveScreenshot('orders-long-scanner');
  await phone.tap('Done');
  await phone.tap('Save');
  await phone.tap('Hand over');
  await phone.tap('Paid elsewhere');
  await phone.saveScreenshot('orders-long-handed-over');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap(/^Placed/, 'radio');
  await phone.saveScreenshot('orders-offline');
});
