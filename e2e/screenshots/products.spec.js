const { SEED, test } = require('../support/fixtures');

test.use({ isSeeded: true });

test('products', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.tap('Products', 'tab');
  await phone.saveScreenshot('products-list');
  await phone.fill('Name or barcode', 'milk');
  await phone.getControl(/milk/i).first().click();
  await phone.saveScreenshot('products-detail');
  await phone.tap('Edit');
  await phone.saveScreenshot('products-editor');
  await phone.tap('Delete product');
  await phone.saveScreenshot('products-delete');
});
