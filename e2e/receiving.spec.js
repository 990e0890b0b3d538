const { expectQuantity, scanIntoDraft, setExpectedQuantity, startReceipt, typeQuantity } = require('./support/drafts');
const { expect, test } = require('./support/fixtures');

const BARCODE = '4006381333931';
const UNKNOWN_BARCODE = '036000291452';

let product;
test.beforeEach(async ({ shop }) => {
  product = await shop.addProduct({ name: 'Highlighter', salePrice: 250, purchasePrice: 100, barcodes: [BARCODE] });
});

async function openReceiving(phone, shop) {
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  await phone.openFromMore('Receiving');
  return phone;
}

/** Returns two phones that have the same draft open, with one Highlighter on it. */
async function openSharedDraft(openPhone, shop) {
  const first = await openReceiving(await openPhone(), shop);
  await startReceipt(first, 'Paper Co');
  await scanIntoDraft(first, BARCODE);
  const second = await openReceiving(await openPhone(), shop);
  await second.tap(/Paper Co/);
  await expectQuantity(second, 'Highlighter', 1);
  return [first, second];
}

async function postReceipt(phone, confirmLabel = 'Post receipt') {
  await phone.tap('Post');
  await phone.tap(confirmLabel);
  await phone.expectText('Receipt posted');
}

test('check 6: a draft survives a restart, and posting it with a mismatch raises stock', async ({ phone, shop }) => {
  await openReceiving(phone, shop);
  await startReceipt(phone, 'Paper Co', 'PC-1');
  await scanIntoDraft(phone, BARCODE, BARCODE, BARCODE);
  await setExpectedQuantity(phone, 'Highlighter', '4');

  await phone.restart();
  await phone.openFromMore('Receiving');
  await phone.tap(/Paper Co/);
  await expectQuantity(phone, 'Highlighter', 3);
  await phone.tap('Post');
  await phone.expectText('3 scanned, 4 expected');
  await phone.tap('Post anyway');

  await phone.expectText('Receipt posted');
  await expect(phone.getControl('Scan barcode')).toHaveCount(0);
  expect(await shop.getQuantity(product)).toBe(3);
});

test('two phones that scan one draft add up', async ({ openPhone, shop }) => {
  const [first, second] = await openSharedDraft(openPhone, shop);
  await second.setOffline(true);
  await scanIntoDraft(second, BARCODE, BARCODE);
  await typeQuantity(first, 'Highlighter', '10');

  await second.setOffline(false);

  await expectQuantity(first, 'Highlighter', 12);
  await expectQuantity(second, 'Highlighter', 12);
});

test('two phones that create drafts offline get distinct numbers', async ({ openPhone, shop }) => {
  const phones = [await openReceiving(await openPhone(), shop), await openReceiving(await openPhone(), shop)];
  for (const [index, phone] of phones.entries()) {
    await phone.setOffline(true);
    await startReceipt(phone, `Supplier ${index}`);
  }

  await Promise.all(phones.map((phone) => phone.setOffline(false)));

  const titles = await Promise.all(phones.map((phone) => phone.getText(/^Receipt #\d+$/).textContent()));
  expect(titles.sort()).toEqual(['Receipt #1', 'Receipt #2']);
});

test('scans that arrive after posting continue in a follow-up draft', async ({ openPhone, shop }) => {
  const [first, second] = await openSharedDraft(openPhone, shop);
  await second.setOffline(true);
  await typeQuantity(second, 'Highlighter', '6');
  await postReceipt(first);

  await second.setOffline(false);

  await second.expectText('Continues receipt #1');
  await expectQuantity(second, 'Highlighter', 5);
  await postReceipt(second);
  expect(await shop.getQuantity(product)).toBe(6);
});

test('a product created for an unknown barcode takes over its count', async ({ phone, shop }) => {
  await openReceiving(phone, shop);
  await startReceipt(phone, 'Paper Co');
  await phone.tap('Scan barcode');
  await phone.scan(UNKNOWN_BARCODE, UNKNOWN_BARCODE);

  await phone.tap(/Create product/);
  await phone.fill('Name', 'Tissues');
  await phone.fill('Sale price', '1.50');
  await phone.tap('Save');

  await phone.tap('Done · 1 product');
  await expectQuantity(phone, 'Tissues', 2);
  await postReceipt(phone);
});

test('a document number that was already received is flagged', async ({ phone, shop }) => {
  await openReceiving(phone, shop);
  await startReceipt(phone, 'Paper Co', 'PC-1');
  await scanIntoDraft(phone, BARCODE);
  await postReceipt(phone);
  await phone.tap('Back');

  await startReceipt(phone, 'Paper Co', 'pc-1');

  await phone.expectText('This supplier document was already received as receipt #1.');
});

test('a posted receipt opens the shelf labels of its products', async ({ phone, shop }) => {
  await openReceiving(phone, shop);
  await startReceipt(phone, 'Paper Co');
  await scanIntoDraft(phone, BARCODE, BARCODE);
  await postReceipt(phone);

  await phone.tap('Print shelf labels');

  await phone.expectText(/2 labels/);
});

test('a reversed receipt is corrected in a new draft', async ({ phone, shop }) => {
  await openReceiving(phone, shop);
  await startReceipt(phone, 'Paper Co');
  await scanIntoDraft(phone, BARCODE);
  await typeQuantity(phone, 'Highlighter', '480');
  await postReceipt(phone);

  await phone.tap('More actions');
  await phone.tap(/^Reverse receipt/);
  await phone.tap('Reverse receipt');
  await phone.expectText('Receipt #2');
  await typeQuantity(phone, 'Highlighter', '48');
  await postReceipt(phone);

  expect(await shop.getQuantity(product)).toBe(48);
  await phone.tap('Back');
  await expect(phone.getControl(/^#1/)).toContainText('Reversed');
});
