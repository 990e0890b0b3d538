const { changeCashier, enterStoreCode, signInAsCashier, submitPin } = require('./support/cashier');
const { expect, test } = require('./support/fixtures');
const { readStoredText } = require('./support/team');

const BARCODE = '4006381333931';
const PURCHASE_PRICE = 7319;

const addHighlighter = (shop) =>
  shop.addProduct({ name: 'Highlighter', salePrice: 250, purchasePrice: PURCHASE_PRICE, barcodes: [BARCODE] });

async function waitForCatalog(phone) {
  await expect.poll(() => readStoredText(phone)).toContain(BARCODE);
}

async function scanTwice(phone) {
  await phone.tap('Scan barcode');
  await phone.scan(BARCODE, BARCODE);
  await phone.tap('Done · €5.00');
}

async function payInCash(phone) {
  await phone.tap('Pay €5.00');
  await phone.tapKeys('1000');
  await phone.tap('Finish sale');
  await phone.expectText('Sale complete');
}

async function sellTwoForCash(phone) {
  await scanTwice(phone);
  await payInCash(phone);
}

async function listSellerNames(shop) {
  const today = new Date().toLocaleDateString('en-CA', { timeZone: shop.store.timeZone });
  const { items } = await shop.request('GET', `/sales?from=${today}&to=${today}`);
  return items.map(({ cashierName }) => cashierName);
}

test("check 7: a cashier's cash sale gives change, lowers stock and raises turnover", async ({ phone, shop }) => {
  const product = await addHighlighter(shop);
  await shop.addCashier('4821');
  await signInAsCashier(phone, shop.store.code, '4821');
  await waitForCatalog(phone);

  await sellTwoForCash(phone);

  await expect(phone.getText('Change').locator('..')).toContainText('€5.00');
  await expect.poll(() => shop.getQuantity(product)).toBe(-2);
  expect((await shop.getAnalyticsOfToday()).turnoverByMethod).toEqual({ cash: 500, card: 0 });
});

test('check 8: after five wrong PINs, the correct one is refused for 15 minutes', async ({ phone, shop }) => {
  await shop.addCashier('4821');
  await phone.tap('Cashier sign-in');
  await enterStoreCode(phone, shop.store.code);
  for (const attemptsLeft of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    await submitPin(phone, '0000');
    await phone.expectText(`Wrong code or PIN. ${attemptsLeft} left.`);
  }
  await submitPin(phone, '0000');
  await phone.expectText(/^Too many wrong PINs/);
  await phone.restart();

  await phone.tap('Cashier sign-in');
  await enterStoreCode(phone, shop.store.code);
  await submitPin(phone, '4821');

  await phone.expectText(/^Too many wrong PINs\. Try again in 1[45]:\d\d\.$/);
});

test('check 9: a cashier sees no Analytics, Team or Export', async ({ phone, shop }) => {
  const restrictedText = /^(Analytics|Team|Export)$/;
  await shop.addCashier('4821');

  await signInAsCashier(phone, shop.store.code, '4821');

  await expect(phone.page.getByRole('tab')).toHaveCount(0);
  await phone.tap('More actions');
  await expect(phone.getControl('Settings')).toBeVisible();
  await phone.expectNoText(restrictedText);
  await phone.tap('Settings');
  await expect(phone.getControl('Sign out')).toBeVisible();
  await phone.expectNoText(restrictedText);
});

test("a cashier on the owner's phone gets nothing that was cached for the owner", async ({ phone, shop }) => {
  const purchasePricePattern = new RegExp(`purchasePrice\\W+${PURCHASE_PRICE}`);
  await addHighlighter(shop);
  await shop.addCashier('4821');
  await phone.signIn(shop.ownerPhone);
  await expect.poll(() => readStoredText(phone)).toMatch(purchasePricePattern);
  await phone.openFromMore('Settings');

  await phone.tap(/^Cashier sign-in/);
  await enterStoreCode(phone, shop.store.code);
  await submitPin(phone, '4821');

  await phone.tap('Look up a product');
  await phone.tap(/^Highlighter/);
  await phone.expectText(BARCODE);
  await phone.expectNoText(/73\.19/);
  const storedText = await readStoredText(phone);
  expect(storedText).not.toMatch(purchasePricePattern);
  expect(storedText).not.toContain(shop.ownerPhone);
});

test("a deactivated cashier's queued sale arrives under their name with a colleague", async ({ phone, shop }) => {
  await addHighlighter(shop);
  const earlyCashier = await shop.addCashier('4821', 'Early cashier');
  await shop.addCashier('9053', 'Late cashier');
  await signInAsCashier(phone, shop.store.code, '4821');
  await waitForCatalog(phone);
  await phone.setOffline(true);
  await sellTwoForCash(phone);
  await shop.request('PATCH', `/memberships/${earlyCashier.id}`, { active: false });

  await phone.setOffline(false);
  await phone.tap('Cashier sign-in');
  expect(await listSellerNames(shop)).toEqual([]);
  await submitPin(phone, '9053');

  await expect.poll(() => listSellerNames(shop)).toEqual(['Early cashier']);
});

test.describe('after an offline switch to the early cashier and a restart', () => {
  let earlyCashier;

  test.beforeEach(async ({ phone, shop }) => {
    await addHighlighter(shop);
    earlyCashier = await shop.addCashier('4821', 'Early cashier');
    await shop.addCashier('9053', 'Late cashier');
    await signInAsCashier(phone, shop.store.code, '4821');
    await waitForCatalog(phone);
    await changeCashier(phone, '9053');
    await phone.expectText('Main Street · Late cashier');
    await phone.setOffline(true);
    await changeCashier(phone, '4821');
    await phone.expectText('Main Street · Early cashier');
    await phone.restart();
  });

  async function reconnectDuringSale(phone) {
    await scanTwice(phone);
    const accountResponse = phone.page.waitForResponse(/\/me$/);
    await phone.setOffline(false);
    await accountResponse;
  }

  test('a sale belongs to the early cashier', async ({ phone, shop }) => {
    await sellTwoForCash(phone);
    await phone.setOffline(false);

    await expect.poll(() => listSellerNames(shop)).toEqual(['Early cashier']);
  });

  test('a sale in progress is finished before the PIN is required', async ({ phone }) => {
    await reconnectDuringSale(phone);

    await payInCash(phone);
    await phone.tap('New sale');

    await phone.expectText('Enter your PIN');
  });

  test('pickups require the PIN, and the cart remains', async ({ phone }) => {
    await reconnectDuringSale(phone);

    await phone.tap('Pickups');
    await submitPin(phone, '4821');
    await phone.expectNoText('Enter your PIN');
    await phone.tap('Back');

    await expect(phone.getControl('Pay €5.00')).toBeVisible();
  });

  test('a deactivated early cashier cannot continue once online', async ({ phone, shop }) => {
    await shop.request('PATCH', `/memberships/${earlyCashier.id}`, { active: false });
    await phone.setOffline(false);

    await submitPin(phone, '4821');

    await phone.expectText(/^Wrong code or PIN/);
  });
});
