const { storeCardSale } = require('../support/documents');
const { SEED, test } = require('../support/fixtures');

const LONG_NAME = 'Hand-painted porcelain teapot with gilded handle, matching strainer and gift box';

test.use({ isSeeded: true });

test('sales', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.openFromMore('Sales');
  await phone.saveScreenshot('sales-history');
  await phone
    .getControl(/[3-9] products/)
    .first()
    .click();
  await phone.saveScreenshot('sales-detail');
  await phone.tap('Refund');
  await phone.tap('Select all');
  await phone.saveScreenshot('sales-refund');
  await phone.tap(/^Refund €/);
  await phone.saveScreenshot('sales-refund-confirmation');
  await phone.tap('Cancel');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Marked', 'radio');
  await phone.saveScreenshot('sales-empty');
  await phone.setOffline(true);
  await phone.tap('Today', 'radio');
  await phone.saveScreenshot('sales-offline');
});

test('a marked sale with long text', async ({ phone, shop }) => {
  const product = await shop.addProduct({ name: LONG_NAME, salePrice: 2000 });
  await storeCardSale(shop, [
    { productId: product.id, qty: 2, price: 123456789, discount: 500 },
    { barcode: '4006381333931', qty: 1, price: 300 },
  ]);
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore('Sales');
  await phone.tap(/2 products/);
  await phone.saveScreenshot('sales-long-detail');
  await phone.tap('Refund');
  await phone.tap(/^One more: Hand/);
  await phone.saveScreenshot('sales-long-refund');
  await phone.tap(/^Refund €/);
  await phone.tap('Confirm refund');
  await phone.expectText('Refund complete');
  await phone.saveScreenshot('sales-long-refund-complete');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Sell');
  await phone.tap('More actions');
  await phone.tap('Find a sale');
  await phone.saveScreenshot('sales-long-find');
});
