import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildProduct, buildUnconnectedAccount, STORE } from '../support/builders';
import { refuse } from '../support/fakeServer';
import { press, renderApp, type } from '../support/renderApp';

const PLACED_AT = '2026-03-10T09:12:00Z';
const BARCODE = '4006381333931';
const coffee = buildProduct({ name: 'Coffee', salePrice: 590, barcodes: [BARCODE] });
const cheese = buildProduct({ name: 'Cheese', salePrice: 380, unit: 'kg' });
const flowers = buildProduct({ name: 'Flowers', salePrice: 0, asksPrice: true });

function buildOrder(overrides) {
  return {
    id: 'order-1',
    number: 118,
    storeId: STORE.id,
    customerName: 'Café Lumen',
    customerPhone: '+442079460000',
    isPickup: true,
    lines: [{ productId: coffee.id, name: 'Coffee', unit: 'pcs', qty: 2, price: 590, taxRate: 0, total: 1180 }],
    taxIncluded: true,
    total: 1180,
    status: 'placed',
    nextStatuses: ['confirmed', 'cancelled'],
    history: [{ status: 'placed', changedAt: PLACED_AT }],
    createdAt: PLACED_AT,
    statusChangedAt: PLACED_AT,
    ...overrides,
  };
}
const readyPickup = buildOrder({ status: 'ready', nextStatuses: ['handed_over'] });

const largeOrder = buildOrder({
  lines: Array.from({ length: 1000 }, (_, index) => ({
    ...buildOrder().lines[0],
    productId: `product-${index}`,
    name: `Product ${index}`,
  })),
});

async function openOrders({ role = 'owner', order = buildOrder(), organization, routes } = {}) {
  const counts = { placedCount: 3, confirmedCount: 1, readyCount: 2, handedOverCount: 9, cancelledCount: 0 };
  const app = await renderApp({
    me: buildAccount(role, { organization }),
    products: [coffee, cheese, flowers],
    routes: {
      'GET /order-summary': () => ({ items: [{ storeId: STORE.id, ...counts, openTotal: 5000 }] }),
      'GET /orders': () => ({ items: [order] }),
      'GET /orders/:id': () => order,
      'POST /orders': () => order,
      'PUT /orders/:id': () => order,
      'POST /orders/:id/status': ({ body }) => ({
        ...order,
        status: body.status,
        nextStatuses: [],
        saleId: body.sale?.id,
      }),
      ...routes,
    },
  });
  await (role === 'cashier' ? press('Pickups') : press('Orders', 'tab'));
  return app;
}

async function openOrder(options) {
  const app = await openOrders(options);
  await press(/#118/);
  await screen.findByRole('heading', { name: 'Order #118' });
  return app;
}

async function openNewOrder(options) {
  const app = await openOrders(options);
  await press('New order');
  await type('Customer name', 'Hotel Aster');
  return app;
}

async function addProduct(name) {
  await press('Add product');
  await press(new RegExp(name));
}

const getListParams = (server) => server.requests.findLast(({ route }) => route === 'GET /orders').params;

describe('the list', () => {
  test('the Open tab counts placed, confirmed and ready orders', async () => {
    await openOrders();

    expect(await screen.findByRole('radio', { name: 'Open 6' })).toBeChecked();
  });

  test('a status tab filters the orders', async () => {
    const { server } = await openOrders();

    await press('Ready 2', 'radio');

    expect(getListParams(server).status).toBe('ready');
  });

  test('a search covers every status', async () => {
    const { server } = await openOrders();

    await type('Number, name or phone', 'lumen');

    await waitFor(() => expect(getListParams(server)).toEqual({ storeId: STORE.id, search: 'lumen' }));
  });

  test("Home's card replaces a search with the open orders", async () => {
    await openOrders();
    await type('Number, name or phone', 'lumen');
    await press('Home', 'tab');

    await press(/Orders open/);

    expect(await screen.findByLabelText('Number, name or phone')).toHaveDisplayValue('');
  });

  test('a cashier has no status tabs and cannot place an order', async () => {
    await openOrders({ role: 'cashier', order: readyPickup });

    await screen.findByText('Café Lumen');

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByRole('button', { name: 'New order' })).toBeNull();
  });

  test("the sample store's orders are read-only", async () => {
    await renderApp({ me: buildUnconnectedAccount() });
    await press('Orders', 'tab');

    await press(/#124/);

    await screen.findByText('Waiting to be confirmed');
    expect(screen.queryByRole('button', { name: /Confirm order|Cancel order|Edit order/ })).toBeNull();
  });
});

describe('the editor', () => {
  test('an order needs a product', async () => {
    await openNewOrder();

    await press('Place order');

    expect(await screen.findByText('Add at least one product')).toBeVisible();
  });

  test('a scan adds to the line of the same product', async () => {
    const { server, showBarcode } = await openNewOrder();
    await addProduct('Coffee');
    await press('Scan');

    await showBarcode(BARCODE);

    await press('Done');
    await press('Place order');
    expect(server.listBodies('POST /orders')[0].lines).toEqual([{ productId: coffee.id, qty: 2, price: 590 }]);
  });

  test('a weighed product asks for its weight', async () => {
    await openNewOrder();
    await addProduct('Cheese');

    await type('Weight in kg', '0,575');
    await press('Done');

    expect(await screen.findAllByText('€2.19')).toHaveLength(2);
  });

  test('a product without a fixed price asks for one', async () => {
    await openNewOrder();
    await addProduct('Flowers');

    await type('Price', '12.50');
    await press('Done');

    expect(await screen.findByText('€12.50 each')).toBeVisible();
  });

  test('an order that was stored by an earlier attempt is updated', async () => {
    const { server } = await openNewOrder({ routes: { 'POST /orders': () => refuse(409, 'id_conflict') } });
    await addProduct('Coffee');

    await press('Place order');

    const [{ id }] = server.listBodies('POST /orders');
    expect(server.listBodies(`PUT /orders/${id}`)).toMatchObject([{ customerName: 'Hotel Aster' }]);
  });

  test("editing a line keeps the customer's foreign phone number", async () => {
    const { server } = await openOrder();
    await press('Edit order');

    await press('One more: Coffee');
    await press('Save');

    expect(server.listBodies('PUT /orders/:id')).toMatchObject([
      { customerPhone: '+442079460000', lines: [{ qty: 3 }] },
    ]);
  });

  test('the total is previewed at the current tax rate', async () => {
    await openOrder({ organization: { defaultTaxRate: 10, taxIncluded: false } });

    await press('Edit order');

    expect(await screen.findByText('€12.98')).toBeVisible();
  });

  test('a product added to 1,000 lines is the first of one page', async () => {
    await openOrder({ order: largeOrder });
    await press('Edit order');

    await addProduct('Coffee');

    const names = screen.getAllByText(/^(Product \d+|Coffee)$/);
    expect(names).toHaveLength(50);
    expect(names[0]).toHaveTextContent('Coffee');
  });

  test('an order names the exponent of its prices', async () => {
    const { server } = await openNewOrder();
    await addProduct('Coffee');

    await press('Place order');

    expect(server.listBodies('POST /orders')).toMatchObject([{ currencyExponent: 2, lines: [{ price: 590 }] }]);
  });

  describe('after a currency correction', () => {
    async function addCoffeeAndCorrectCurrency() {
      const app = await openNewOrder();
      await addProduct('Coffee');
      const items = [{ ...coffee, salePrice: 5900 }];
      app.server.routes['GET /me'] = () =>
        buildAccount('owner', { organization: { currency: 'KWD', currencyExponent: 3 } });
      app.server.routes['GET /products'] = () => ({ items, deletedIds: [], cursor: 'end', hasMore: false });
      await app.sendEvent({ topic: 'account' });
      await app.sendEvent({ topic: 'catalog' });
      return app;
    }

    test('a line is shown and saved in the new minor units', async () => {
      const { server } = await addCoffeeAndCorrectCurrency();
      expect(screen.getByText(/5\.900 each/)).toBeVisible();

      await press('Place order');

      expect(server.listBodies('POST /orders')).toMatchObject([{ currencyExponent: 3, lines: [{ price: 5900 }] }]);
    });

    test('the same product adds to its earlier line', async () => {
      const { server, showBarcode } = await addCoffeeAndCorrectCurrency();
      await press('Scan');

      await showBarcode(BARCODE);

      await press('Done');
      await press('Place order');
      expect(server.listBodies('POST /orders')[0].lines).toEqual([{ productId: coffee.id, qty: 2, price: 5900 }]);
    });
  });

  test('a ready order cannot be edited', async () => {
    await openOrder({ order: readyPickup });

    expect(screen.queryByRole('button', { name: 'Edit order' })).toBeNull();
  });
});

describe('the detail', () => {
  test('the call button dials the customer', async () => {
    const { device } = await openOrder();

    await press('Call Café Lumen');

    expect(device.dialer.call).toHaveBeenCalledWith('+442079460000');
  });

  test('1,000 lines are shown a page at a time', async () => {
    await openOrder({ order: largeOrder });

    await press('Show more lines');

    expect(screen.getAllByText(/^Product \d+$/)).toHaveLength(100);
  });

  test('a delivery has no Ready step', async () => {
    await openOrder({ order: buildOrder({ isPickup: false }) });

    expect(screen.getAllByLabelText(/not yet/).map(({ props }) => props['aria-label'])).toEqual([
      'Confirmed: not yet',
      'Handed over: not yet',
    ]);
  });

  test('declining the cancellation keeps the order', async () => {
    const { server } = await openOrder();

    await press('Cancel order');
    await press('Keep order');

    expect(server.listBodies('POST /orders/:id/status')).toEqual([]);
  });

  test('a cashier learns that a colleague has handed the pickup over', async () => {
    const { server, sendEvent } = await openOrder({ role: 'cashier', order: readyPickup });
    server.routes['GET /orders/:id'] = () => refuse(403, 'forbidden');

    await sendEvent({ topic: 'orders' });

    expect(await screen.findByText('No longer waiting')).toBeVisible();
  });
});

describe('hand-over', () => {
  test('paid elsewhere sends no sale', async () => {
    const { server } = await openOrder({ role: 'cashier', order: readyPickup });

    await press('Hand over');
    await press('Paid elsewhere');

    expect(server.listBodies('POST /orders/:id/status')).toEqual([{ status: 'handed_over' }]);
  });

  test('the change is repeated after a cash payment', async () => {
    await openOrder({ role: 'cashier', order: readyPickup });
    await press('Hand over');
    await press('Take payment');

    await press('€20', 'radio');
    await press('Finish sale');

    expect(await screen.findByText('Order handed over. Change: €8.20')).toBeOnTheScreen();
  });

  test('the sale id survives a failure and a reopened payment sheet', async () => {
    const routes = { 'POST /orders/:id/status': () => refuse(503, 'busy') };
    const { server } = await openOrder({ role: 'cashier', order: readyPickup, routes });

    for (let attempt = 0; attempt < 2; attempt++) {
      await press('Hand over');
      await press('Take payment');
      await press('Finish sale');
      await press('Close');
    }

    const [first, second] = server.listBodies('POST /orders/:id/status');
    expect(second.sale.id).toBe(first.sale.id);
  });
});
