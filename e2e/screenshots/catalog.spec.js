const { randomUUID } = require('node:crypto');

const { pickPhoto } = require('../support/catalog');
const { test } = require('../support/fixtures');

const LONG_NAME = 'Hand-harvested extra virgin olive oil from the southern slopes, gift box, 750 ml';

test('photo and long values', async ({ phone, shop }) => {
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Products', 'tab');
  await phone.saveScreenshot('catalog-empty');
  await shop.addProduct({ name: LONG_NAME, category: LONG_NAME, salePrice: 987654321, unit: 'l', taxRate: 7 });
  await phone.tap(/Hand-harvested/);
  await phone.tap('Edit');
  await pickPhoto(phone);
  await phone.tap('Change photo');
  await phone.saveScreenshot('catalog-photo-menu');
  await phone.page.getByRole('button', { name: 'Close' }).click({ position: { x: 5, y: 5 } });
  await phone.tap('Save');
  await phone.getControl('Print shelf label').waitFor();
  await phone.saveScreenshot('catalog-long-detail');
  await phone.tap('Print shelf label');
  await phone.saveScreenshot('catalog-long-label');
  await phone.tap(/has no barcode/);
  await phone.saveScreenshot('catalog-internal-barcode');
});

test('unknown barcodes', async ({ phone, shop }) => {
  await phone.signIn(shop.ownerPhone);
  await phone.setOffline(true);
  await phone.openFromMore(/^Unknown barcodes/);
  await phone.saveScreenshot('catalog-unknown-offline');
  await phone.setOffline(false);
  await phone.expectText('Every barcode is known');
  await phone.saveScreenshot('catalog-unknown-empty');
  await shop.request('POST', '/sales', {
    id: randomUUID(),
    storeId: shop.store.id,
    lines: [{ barcode: '4006381333931', qty: 1, price: 349 }],
    total: 349,
    method: 'card',
    createdAt: new Date().toISOString(),
  });
  await phone.expectText('4006381333931');
  await phone.saveScreenshot('catalog-unknown');
  await phone.tap(/4006381333931/);
  await phone.saveScreenshot('catalog-unknown-editor');
});
