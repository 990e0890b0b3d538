const { placeOrder, storeCardSale } = require('./support/documents');
const { expect, test } = require('./support/fixtures');
const { closeShift, enableShifts, openCheckoutMenuEntry, openShift } = require('./support/register');

/** Sells a teapot of 20.00 at 25% off and two cups of 3.00. */
async function sellTeaSet(shop) {
  const teapot = await shop.addProduct({ name: 'Teapot', salePrice: 2000 });
  const cup = await shop.addProduct({ name: 'Cup', salePrice: 300 });
  const sale = await storeCardSale(shop, [
    { productId: teapot.id, qty: 1, price: 2000, discount: 500 },
    { productId: cup.id, qty: 2, price: 300 },
  ]);
  return { teapot, cup, sale };
}

async function refundTeapotInCash(phone, sale) {
  await phone.tap(new RegExp(sale.number));
  await phone.tap('Refund');
  await phone.tap('One more: Teapot');
  await phone.tap('Cash', 'radio');
  await phone.tap('Refund €15.00');
  await phone.tap('Confirm refund');
  await phone.expectText('Give the customer €15.00 in cash.');
  await phone.tap('Done');
}

async function signInAndOpenShift(phone, shop) {
  await enableShifts(shop);
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Sell');
  await openShift(phone, '100');
}

/** Opens a shift, and goes on to the last step of a cash hand-over of 11.80. */
async function startHandOverInShift(phone, shop) {
  await placeOrder(shop, await shop.addProduct({ name: 'Coffee', salePrice: 590 }), {
    statuses: ['confirmed', 'ready'],
  });
  await signInAndOpenShift(phone, shop);
  await phone.tap('Back');
  await phone.tap('Orders', 'tab');
  await phone.tap(/Café Lumen/);
  await phone.tap('Hand over');
  await phone.tap('Take payment');
}

/** Closes the shift, and expects the same cash in this phone's report and in the server's. */
async function expectShiftCash(phone, shop, expectedCash) {
  await openCheckoutMenuEntry(phone, 'Shift');
  await closeShift(phone, '0');
  await expect(phone.getText('Expected cash').locator('..')).toContainText((expectedCash / 100).toFixed(2));
  // The shift reaches the server through the outbox.
  await expect.poll(async () => (await shop.request('GET', '/shifts')).items).toMatchObject([{ expectedCash }]);
}

test('a partial refund pays back the price paid and returns only that line to stock', async ({ phone, shop }) => {
  const { teapot, cup, sale } = await sellTeaSet(shop);
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore('Sales');

  await refundTeapotInCash(phone, sale);

  await expect(phone.getText('Left after refunds').locator('..')).toContainText('€6.00');
  expect((await shop.request('GET', `/sales/${sale.id}`)).refunds).toMatchObject([{ total: 1500, method: 'cash' }]);
  expect([await shop.getQuantity(teapot), await shop.getQuantity(cup)]).toEqual([0, -2]);
});

test('a sale is found by the start of its number', async ({ phone, shop }) => {
  const { sale, cup } = await sellTeaSet(shop);
  const otherSale = await storeCardSale(shop, [{ productId: cup.id, qty: 1, price: 300 }]);
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Sell');
  await openCheckoutMenuEntry(phone, 'Find a sale');
  await phone.expectText(new RegExp(otherSale.number));

  await phone.fill('Number on the receipt', sale.number.slice(0, 9).toLowerCase());

  await phone.expectNoText(new RegExp(otherSale.number));
  await phone.expectText(new RegExp(sale.number));
});

test("a cash refund counts in the phone's open shift", async ({ phone, shop }) => {
  const { sale } = await sellTeaSet(shop);
  await signInAndOpenShift(phone, shop);
  await openCheckoutMenuEntry(phone, 'Find a sale');

  await refundTeapotInCash(phone, sale);

  await phone.tap('Back');
  await phone.tap('Back');
  await expectShiftCash(phone, shop, 8500);
});

test("a payment at hand-over counts in the phone's open shift", async ({ phone, shop }) => {
  await startHandOverInShift(phone, shop);

  await phone.tap('Finish sale');

  await phone.expectText('Paid at hand-over');
  await phone.tap('Back');
  await phone.tap('Sell');
  await expectShiftCash(phone, shop, 11180);
});

test("a payment whose response was lost counts in the phone's shift after a restart", async ({ phone, shop }) => {
  await startHandOverInShift(phone, shop);
  await phone.page.route(/\/orders\/.+\/status$/, async (route) => {
    await phone.setOffline(true);
    await route.fetch();
    await route.abort();
  });
  await phone.tap('Finish sale');
  await phone.expectText(/^Needs connection\. Check/);

  await phone.restart();
  await phone.setOffline(false);

  await phone.tap('Sell');
  await expectShiftCash(phone, shop, 11180);
});
