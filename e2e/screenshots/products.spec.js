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
  await phone.getControl('Delete product').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('products-editor-end');
  await phone.tap('Delete product');
  await phone.saveScreenshot('products-delete');
});

test('selection, bulk edits and labels', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.tap('Products', 'tab');
  await phone.tap('All categories');
  await phone.saveScreenshot('products-categories');
  await phone.tap('All categories', 'radio');
  await phone.tap('Select');
  await phone.page.getByRole('checkbox').nth(0).click();
  await phone.page.getByRole('checkbox').nth(1).click();
  await phone.saveScreenshot('products-selection');
  await phone.tap('Labels');
  await phone.saveScreenshot('products-labels');
  await phone.tap('Back');
  await phone.tap('Edit');
  await phone.saveScreenshot('products-bulk-menu');
  await phone.tap('Set category');
  await phone.saveScreenshot('products-bulk-category');
  await phone.page.getByRole('button', { name: 'Close' }).click({ position: { x: 5, y: 5 } });
  await phone.tap('Edit');
  await phone.tap('Raise or lower prices');
  await phone.saveScreenshot('products-bulk-prices');
});
