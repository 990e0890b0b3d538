const { expect, test } = require('./support/fixtures');

const BARCODE = '4006381333931';

async function createProduct(phone, name) {
  await phone.tap('Products', 'tab');
  await phone.tap('Add product');
  await phone.fill('Name', name);
  await phone.fill('Sale price', '2.50');
  await phone.fill('Barcode', BARCODE);
  await phone.tap('Save');
}

test('check 4: a new product is found by barcode prefix and by scanning', async ({ phone, shop }) => {
  await shop.addProduct({ name: 'Pencil', salePrice: 100 });
  await phone.signIn(shop.ownerPhone);
  await createProduct(phone, 'Highlighter');

  await phone.fill('Name or barcode', '400638');
  await phone.expectText('Highlighter');
  await phone.expectNoText('Pencil');

  await phone.tap('Scan barcode');
  await phone.scan(BARCODE);
  await phone.expectText('Sale price');
  await phone.expectText('€2.50');
});

test('check 5: a duplicate barcode is refused and nothing is saved', async ({ phone, shop }) => {
  await shop.addProduct({ name: 'Highlighter', salePrice: 250, barcodes: [BARCODE] });
  await phone.signIn(shop.ownerPhone);

  await createProduct(phone, 'Marker');

  await phone.expectText('Barcode already used by Highlighter');
  expect((await shop.request('GET', '/products')).items).toHaveLength(1);
});
