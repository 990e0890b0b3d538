const { signInAsCashier } = require('./support/cashier');
const { placeOrder } = require('./support/documents');
const { expect, test } = require('./support/fixtures');

const BARCODE = '4006381333931';
const READY = ['confirmed', 'ready'];

const addCoffee = (shop) => shop.addProduct({ name: 'Coffee', salePrice: 590, barcodes: [BARCODE] });

async function openOrders(phone, shop) {
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Orders', 'tab');
}

async function openPickupsAsCashier(phone, shop) {
  await shop.addCashier('1234');
  await signInAsCashier(phone, shop.store.code, '1234');
  await phone.tap('Pickups');
}

test('check 10: a pickup order moves to hand-over, and stock falls only then', async ({ phone, shop }) => {
  const coffee = await addCoffee(shop);
  await openOrders(phone, shop);
  await phone.tap('New order');
  await phone.fill('Customer name', 'Café Lumen');
  await phone.tap('Add product');
  await phone.tap(/Coffee/);
  await phone.tap('Scan');
  await phone.scan(BARCODE);
  await phone.tap('Done');
  await phone.tap('Place order');
  await phone.expectText('Waiting to be confirmed');
  await phone.tap('Confirm order');
  await phone.tap('Mark as ready');
  await phone.expectText('Ready for pickup');
  expect(await shop.getQuantity(coffee)).toBe(0);

  await phone.tap('Hand over');
  await phone.tap('Paid elsewhere');

  await phone.expectText('Order complete');
  expect(await shop.getQuantity(coffee)).toBe(-2);
});

test('a cashier sees only the pickups that are ready', async ({ phone, shop }) => {
  const coffee = await addCoffee(shop);
  await placeOrder(shop, coffee, { statuses: READY });
  await placeOrder(shop, coffee, { customerName: 'Hotel Aster' });

  await openPickupsAsCashier(phone, shop);

  await phone.expectText('Café Lumen');
  await phone.expectNoText('Hotel Aster');
});

test("a cashier's pickup with payment raises turnover and lowers stock once", async ({ phone, shop }) => {
  const coffee = await addCoffee(shop);
  await placeOrder(shop, coffee, { statuses: READY });
  await openPickupsAsCashier(phone, shop);
  await phone.tap(/Café Lumen/);

  await phone.tap('Hand over');
  await phone.tap('Take payment');
  await phone.tapKeys('2000');
  await phone.tap('Finish sale');

  await phone.expectText('Paid at hand-over');
  expect((await shop.getAnalyticsOfToday()).turnoverByMethod).toEqual({ cash: 1180, card: 0 });
  expect(await shop.getQuantity(coffee)).toBe(-2);
});

test('a payment that is retried after a lost response is one sale', async ({ phone, shop }) => {
  await placeOrder(shop, await addCoffee(shop), { statuses: READY });
  await openPickupsAsCashier(phone, shop);
  await phone.tap(/Café Lumen/);
  await phone.tap('Hand over');
  await phone.tap('Take payment');
  const dropResponse = (route) => route.fetch().then(() => route.abort());
  await phone.page.route('**/orders/*/status', dropResponse, { times: 1 });
  await phone.tap('Finish sale');
  await phone.expectText(/^Needs connection/);

  await phone.tap('Finish sale');

  await phone.expectText('Paid at hand-over');
  expect((await shop.getAnalyticsOfToday()).saleCount).toBe(1);
});

test('a confirmed order can be edited', async ({ phone, shop }) => {
  const order = await placeOrder(shop, await addCoffee(shop), { statuses: ['confirmed'] });
  await openOrders(phone, shop);
  await phone.tap(/Café Lumen/);

  await phone.tap('Edit order');
  await phone.tap('One more: Coffee');
  await phone.tap('Save');

  await phone.expectText('3 × €5.90');
  expect((await shop.request('GET', `/orders/${order.id}`)).total).toBe(1770);
});

test('an order that is open during a currency correction keeps its prices', async ({ phone, shop }) => {
  const order = await placeOrder(shop, await addCoffee(shop));
  await openOrders(phone, shop);
  await phone.tap(/Café Lumen/);
  await phone.tap('Edit order');
  await phone.expectText('€5.90 each');

  await shop.request('PATCH', '/organization', { currency: 'KWD' });
  await phone.expectText(/5\.900 each$/);
  await phone.tap('One more: Coffee');
  await phone.tap('Save');

  await phone.expectText(/^3 × .*5\.900$/);
  expect((await shop.request('GET', `/orders/${order.id}`)).total).toBe(17_700);
});

test('a cancelled order leaves the open list', async ({ phone, shop }) => {
  await placeOrder(shop, await addCoffee(shop));
  await openOrders(phone, shop);
  await phone.tap(/Café Lumen/);

  await phone.tap('Cancel order');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await phone.expectText('Order cancelled');
  await phone.tap('Back');

  await phone.expectText('No open orders');
  await phone.expectText('Cancelled 1');
});
