const { randomUUID } = require('node:crypto');

const { createCsvFile, pickFile } = require('./support/catalog');
const { expectQuantity, scanIntoDraft, typeQuantity } = require('./support/drafts');
const { expect, test } = require('./support/fixtures');

const BARCODE = '4006381333931';
const STAPLER_BARCODE = '5901234123457';

async function addStockedProduct(shop, fields, qtyDelta) {
  const product = await shop.addProduct({ salePrice: 250, purchasePrice: 100, ...fields });
  const receiptId = randomUUID();
  const { version } = await shop.request('POST', `/receipts/${receiptId}/operations`, {
    storeId: shop.store.id,
    operations: [{ id: randomUUID(), type: 'addQty', occurredAt: new Date(), productId: product.id, qtyDelta }],
  });
  await shop.request('POST', `/receipts/${receiptId}/post`, { version });
  return product;
}

function sellPieces(shop, product, qty) {
  return shop.request('POST', '/sales', {
    id: randomUUID(),
    storeId: shop.store.id,
    lines: [{ productId: product.id, qty, price: product.salePrice }],
    total: qty * product.salePrice,
    method: 'card',
    createdAt: new Date(),
  });
}

async function sellByScanning(phone, ...barcodes) {
  await phone.tap('Scan barcode');
  await phone.scan(...barcodes);
  await phone.tap(/^Done · /);
  await phone.tap(/^Pay /);
  await phone.tap('Finish sale');
}

async function startCount(phone, shop, scopeName) {
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  await phone.openFromMore('Counts');
  await phone.tap('New count');
  await phone.tap(new RegExp(`^${scopeName}`));
}

async function postCount(phone) {
  await phone.tap('Post count');
  await phone.tap('Post');
  await phone.expectText('Count posted');
}

test('a sale during an offline count is not undone by posting it', async ({ phone, shop }) => {
  const product = await addStockedProduct(shop, { name: 'Highlighter', barcodes: [BARCODE] }, 10);
  await startCount(phone, shop, 'Partial count');
  await phone.setOffline(true);
  await scanIntoDraft(phone, BARCODE);
  await typeQuantity(phone, 'Highlighter', '8');
  await sellPieces(shop, product, 3);
  await phone.restart();
  await phone.openFromMore('Counts');
  await phone.tap(/Partial count/);
  await expectQuantity(phone, 'Highlighter', 8);

  await phone.setOffline(false);
  await phone.tap('Review');
  await phone.expectText('Counted 8 · in stock 10');
  await postCount(phone);

  expect(await shop.getQuantity(product)).toBe(5);
});

test('a full count sets the products that were not counted to 0', async ({ phone, shop }) => {
  const counted = await addStockedProduct(shop, { name: 'Highlighter', barcodes: [BARCODE] }, 1);
  const uncounted = await addStockedProduct(shop, { name: 'Stapler' }, 4);
  await startCount(phone, shop, 'Full count');
  await scanIntoDraft(phone, BARCODE);

  await phone.tap('Review');
  await phone.expectText('1 product was not counted and will be set to 0.');
  await postCount(phone);

  expect([await shop.getQuantity(counted), await shop.getQuantity(uncounted)]).toEqual([1, 0]);
});

test('an imported catalog has the right stock after sales during a count', async ({ phone, openPhone, shop }) => {
  const catalog = `Name,Barcode,Price,Stock\nHighlighter,${BARCODE},2.50,10\nStapler,${STAPLER_BARCODE},2.50,6\n`;
  const register = await openPhone();
  await register.signIn(shop.ownerPhone);
  await register.openFromMore(/^Import products/);
  await pickFile(register, 'Choose a file', createCsvFile(catalog));
  await register.tap('Import');
  await register.tap('Done');
  await register.tap('Sell');
  await startCount(phone, shop, 'Full count');

  await scanIntoDraft(phone, BARCODE);
  await typeQuantity(phone, 'Highlighter', '8');
  await sellByScanning(register, BARCODE, STAPLER_BARCODE);
  await expect.poll(async () => (await shop.getAnalyticsOfToday()).saleCount).toBe(1);
  await scanIntoDraft(phone, STAPLER_BARCODE);
  await typeQuantity(phone, 'Stapler', '4');
  await phone.tap('Review');
  await postCount(phone);

  // The highlighter was sold after it was counted, and the stapler before.
  await phone.restart();
  await phone.tap('Products', 'tab');
  await expect(phone.getControl('Highlighter €2.50 7')).toBeVisible();
  await expect(phone.getControl('Stapler €2.50 4')).toBeVisible();
});
