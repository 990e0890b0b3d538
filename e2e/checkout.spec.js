const { expect, test } = require('./support/fixtures');

const BARCODE = '4006381333931';

async function openCheckout(phone, shop) {
  const product = await shop.addProduct({ name: 'Highlighter', salePrice: 250, barcodes: [BARCODE] });
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  await phone.tap('Sell');
  return product;
}

async function scanTwice(phone) {
  await phone.tap('Scan barcode');
  await phone.scan(BARCODE, BARCODE);
  await phone.tap('Done · €5.00');
}

test("an owner's cash sale gives change, lowers stock and raises turnover", async ({ phone, shop }) => {
  const product = await openCheckout(phone, shop);
  await scanTwice(phone);

  await phone.tap('Pay €5.00');
  await phone.tapKeys('1000');
  await phone.tap('Finish sale');

  await expect(phone.getText('Change').locator('..')).toContainText('€5.00');
  await phone.tap('New sale');
  await phone.tap('Back');
  await expect(phone.getControl(/^Turnover today/)).toContainText('€5.00');
  expect(await shop.getQuantity(product)).toBe(-2);
  expect((await shop.getAnalyticsOfToday()).turnoverByMethod).toEqual({ cash: 500, card: 0 });
});

test('check 11: an offline sale survives a restart and syncs exactly once', async ({ phone, shop }) => {
  const product = await openCheckout(phone, shop);
  await phone.setOffline(true);
  await scanTwice(phone);
  await phone.tap('Pay €5.00');
  await phone.tap('Finish sale');
  await phone.expectText('Sale complete');
  await phone.restart();
  await phone.expectText('Offline. 1 sale is saved and will sync.');

  await phone.setOffline(false);

  await expect(phone.getControl(/^Turnover today/)).toContainText('€5.00');
  expect((await shop.getAnalyticsOfToday()).saleCount).toBe(1);
  expect(await shop.getQuantity(product)).toBe(-2);
});
