const { pickPhoto } = require('./support/catalog');
const { expect, test } = require('./support/fixtures');
const { readStoredText } = require('./support/team');

const JPEG_SIGNATURE = 'JFIF';

async function openProducts(phone, shop) {
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Products', 'tab');
}

const getPhoto = (phone) => phone.getControl(/Honey/).locator('img');

async function createProductWithPhoto(phone) {
  await phone.tap('Add product');
  await phone.fill('Name', 'Honey');
  await phone.fill('Sale price', '4.50');
  await pickPhoto(phone);
  await phone.tap('Save');
  await expect(getPhoto(phone)).toHaveJSProperty('naturalWidth', 800);
}

test('a photo still shows offline after a restart', async ({ phone, shop }) => {
  await openProducts(phone, shop);
  await createProductWithPhoto(phone);

  await phone.setOffline(true);
  await phone.restart();
  await phone.tap('Products', 'tab');

  await expect(getPhoto(phone)).toHaveJSProperty('naturalWidth', 800);
});

test('a photo that this phone has never shown is available offline', async ({ phone, openPhone, shop }) => {
  await openProducts(phone, shop);
  await createProductWithPhoto(phone);
  const otherPhone = await openPhone();
  await otherPhone.signIn(shop.ownerPhone);
  await expect.poll(() => readStoredText(otherPhone)).toContain(JPEG_SIGNATURE);

  await otherPhone.setOffline(true);
  await otherPhone.tap('Products', 'tab');

  await expect(getPhoto(otherPhone)).toHaveJSProperty('naturalWidth', 800);
});

test('a removed photo is deleted on the server', async ({ phone, shop }) => {
  await openProducts(phone, shop);
  await createProductWithPhoto(phone);
  await phone.tap(/Honey/);
  await phone.tap('Edit');

  await phone.tap('Change photo');
  await phone.tap('Remove photo');
  await phone.tap('Save');

  await expect.poll(async () => (await shop.request('GET', '/products')).items[0].photoId).toBeUndefined();
});

test('a bulk edit raises the prices of one category', async ({ phone, shop }) => {
  await shop.addProduct({ name: 'Cola', salePrice: 100, category: 'Drinks' });
  await shop.addProduct({ name: 'Juice', salePrice: 200, category: 'Drinks' });
  await shop.addProduct({ name: 'Honey', salePrice: 450, category: 'Pantry' });
  await openProducts(phone, shop);
  await phone.tap('All categories');
  await phone.tap('Drinks', 'radio');
  await phone.tap('Select');
  await phone.tap('Select all');

  await phone.tap('Edit');
  await phone.tap('Raise or lower prices');
  await phone.fill('Change in %', '10');
  await phone.tap('Apply to 2 products');

  await phone.expectText('€2.20');
  const { items } = await shop.request('GET', '/products');
  expect(Object.fromEntries(items.map(({ name, salePrice }) => [name, salePrice]))).toEqual({
    Cola: 110,
    Juice: 220,
    Honey: 450,
  });
});

test('a product without a barcode gets an internal one for its label', async ({ phone, shop }) => {
  await shop.addProduct({ name: 'Honey', salePrice: 450 });
  await openProducts(phone, shop);
  await phone.tap(/Honey/);
  await phone.tap('Print shelf label');

  await phone.tap(/1 product has no barcode/);
  await phone.tap('Create barcode');

  await phone.expectText(/^04\d{11}$/);
});
