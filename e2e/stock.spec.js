const { expect, test } = require('./support/fixtures');
const { addStock, addStore } = require('./support/stock');

const BARCODE = '4006381333931';

/** Adds a product with 10 in stock and a minimum of 10. */
async function addHighlighter(shop) {
  const product = await shop.addProduct({ name: 'Highlighter', salePrice: 250, minStock: 10, barcodes: [BARCODE] });
  await addStock(shop, product, 10);
  return product;
}

async function openStock(phone, shop) {
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore('Stock');
  await phone.expectText('10');
}

async function sellHighlighter(phone, shop) {
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  await phone.tap('Sell');
  await phone.tap('Scan barcode');
  await phone.scan(BARCODE);
  await phone.tap('Done · €2.50');
  await phone.tap('Pay €2.50');
  await phone.tap('Finish sale');
  await phone.expectText('Sale complete');
}

test('a sale on one phone changes the stock on another', async ({ openPhone, phone, shop }) => {
  await addHighlighter(shop);
  await openStock(phone, shop);

  await sellHighlighter(await openPhone(), shop);

  await phone.expectText('9 · Low');
});

test('a phone catches up with a sale that it missed offline', async ({ openPhone, phone, shop }) => {
  const product = await addHighlighter(shop);
  await openStock(phone, shop);
  await phone.setOffline(true);
  await sellHighlighter(await openPhone(), shop);
  await expect.poll(() => shop.getQuantity(product)).toBe(9);
  await phone.expectText(/^Offline\. Stock as of/);
  await phone.expectText('10');

  await phone.setOffline(false);

  await phone.expectText('9 · Low');
  await phone.expectNoText(/Stock as of/);
});

test('a sale in the history opens its receipt', async ({ openPhone, phone, shop }) => {
  await addHighlighter(shop);
  await openStock(phone, shop);
  await phone.tap(/Highlighter/);
  await sellHighlighter(await openPhone(), shop);

  await phone.tap(/Sale [0-9A-F]{4}-/);

  await expect(phone.getControl('Print')).toBeVisible();
});

test('an adjustment lowers the stock and appears in the history', async ({ phone, shop }) => {
  const product = await addHighlighter(shop);
  await openStock(phone, shop);
  await phone.tap(/Highlighter/);

  await phone.tap('Adjust');
  await phone.fill('Quantity', '3');
  await phone.fill('Note (optional)', 'Dropped a box');
  await phone.tap('Save adjustment');

  await phone.expectText('7 left');
  await phone.expectText(/Dropped a box/);
  expect(await shop.getQuantity(product)).toBe(7);
});

test('a transfer moves stock between two stores', async ({ phone, shop }) => {
  const product = await addHighlighter(shop);
  const riverside = await addStore(shop, 'Riverside');
  await openStock(phone, shop);
  await phone.tap('Back');
  await phone.tap('Transfer stock');

  await phone.tap('Scan barcode');
  await phone.scan(BARCODE, BARCODE);
  await phone.tap('Done');
  await phone.tap('Transfer 1 product');
  await phone.tap('Transfer now');

  await phone.expectText('1 product transferred');
  expect([await shop.getQuantity(product), await shop.getQuantity(product, riverside.id)]).toEqual([8, 2]);
});

test('the reorder list becomes a receipt draft with expected quantities', async ({ phone, shop }) => {
  const product = await addHighlighter(shop);
  await addStock(shop, product, -6);
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore('Reorder list');

  await phone.tap('Create receipt draft');

  const listDrafts = async () => (await shop.request('GET', '/receipts')).items;
  await expect.poll(listDrafts).toHaveLength(1);
  const [{ id }] = await listDrafts();
  expect((await shop.request('GET', `/receipts/${id}`)).lines).toMatchObject([
    { productId: product.id, scannedQty: 0, expectedQty: 6 },
  ]);
});

test('a saved tax rate applies to the next sale', async ({ phone, shop }) => {
  await addHighlighter(shop);
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  await phone.openFromMore('Tax and register');

  await phone.fill('Default tax rate, %', '10');
  await phone.tap('Exclude tax', 'radio');
  await phone.tap('Save');

  await phone.tap('Sell');
  await phone.tap('Scan barcode');
  await phone.scan(BARCODE);
  await expect(phone.getControl('Done · €2.75')).toBeVisible();
});
