import { act, screen, waitFor } from '@testing-library/react-native';

import { addDays, listDates, toLocalDate } from '../../utils/dates';
import { buildAccount, buildProduct, STORE } from '../support/builders';
import { buildDashboard } from '../support/dashboard';
import { press, renderApp } from '../support/renderApp';

const getToday = () => toLocalDate(Date.now(), STORE.timeZone);
const MILK = { productId: 'milk', name: 'Milk', unit: 'pcs', qty: 8, revenue: 1000 };
const CHEESE = { productId: 'cheese', name: 'Cheese', unit: 'kg', qty: 1.238, revenue: 3000 };
const CASHIER = {
  membershipId: 'cashier-1',
  name: 'Cashier 1',
  turnover: 4000,
  saleCount: 2,
  refunds: 0,
  discounts: 0,
  markedSaleCount: 0,
  paidElsewhere: 0,
};

const buildDays = ({ from, to }) => listDates(from, to).map((date) => ({ date, turnover: date === to ? 4000 : 0 }));

function buildAnalytics(params, overrides) {
  return {
    turnover: 4000,
    dailyTurnover: buildDays(params),
    turnoverByMethod: { cash: 1000, card: 3000 },
    topByQuantity: [MILK, CHEESE],
    topByRevenue: [CHEESE, MILK],
    saleCount: 2,
    averageSale: 2000,
    previousTurnover: 0,
    grossProfit: 1500,
    revenueWithoutCost: 0,
    refunds: 0,
    discounts: 0,
    tax: 0,
    net: 4000,
    paidElsewhere: 0,
    byStore: [],
    byCashier: [CASHIER],
    ...overrides,
  };
}

async function openAnalytics(overrides, { routes, ...options } = {}) {
  const app = await renderApp({
    ...options,
    routes: { 'GET /analytics': ({ params }) => buildAnalytics(params, overrides), ...routes },
  });
  await press('Analytics');
  await screen.findByText(/Payment methods|No sales in this period/);
  return app;
}

/** Waits until the screen has loaded, and returns the params of the last request to route. */
async function waitForParams(server, route) {
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return server.requests.findLast((request) => request.route === route).params;
}

async function pickStartDate(device, date) {
  await press('Choose dates');
  await press(/^From/);
  await act(async () => device.datePicker.DatePicker.mock.lastCall[0].onChange(date));
}

test('the default range is the last 7 store days', async () => {
  const { server } = await openAnalytics();

  expect(await waitForParams(server, 'GET /analytics')).toMatchObject({
    from: addDays(getToday(), -6),
    to: getToday(),
  });
});

test('a custom range is requested', async () => {
  const { device, server } = await openAnalytics();
  const from = addDays(getToday(), -100);

  await pickStartDate(device, from);
  await press('Use these dates');

  expect(await waitForParams(server, 'GET /analytics')).toMatchObject({ from, to: getToday() });
});

test('a range above three years cannot be applied', async () => {
  const { device } = await openAnalytics();

  await pickStartDate(device, addDays(getToday(), -1200));

  expect(screen.getByRole('button', { name: 'Use these dates' })).toBeDisabled();
});

test('choosing a store narrows the report', async () => {
  const stores = [STORE, { ...STORE, id: 'store-2', name: 'Riverside' }];
  const { server } = await openAnalytics({}, { me: buildAccount('owner', { stores }) });

  await press('All stores');
  await press(/Riverside/, 'radio');

  expect(await waitForParams(server, 'GET /analytics')).toMatchObject({ storeId: 'store-2' });
});

test('days without sales have bars', async () => {
  await openAnalytics();

  expect(screen.getAllByRole('button', { name: /: €0\.00$/ })).toHaveLength(6);
});

test('tapping a bar shows its value', async () => {
  await openAnalytics({
    dailyTurnover: [
      { date: '2026-03-02', turnover: 1250 },
      { date: '2026-03-03', turnover: 2750 },
    ],
  });

  await press('Mon 2 Mar: €12.50');

  expect(screen.getByText('Mon 2 Mar: €12.50')).toBeOnTheScreen();
});

test('a finished period is compared with the one before it', async () => {
  await openAnalytics({ previousTurnover: 5000 });

  await press('Choose dates');
  await press('Yesterday', 'radio');

  expect(await screen.findByText('−20%')).toBeOnTheScreen();
});

test('the change of a period that ends today covers only its finished days', async () => {
  // Today has 4000 of 10,000, and the last day of the previous period has 4000 of 9000.
  const buildWeekOrDay = ({ params }) =>
    buildAnalytics(params, params.from === params.to ? {} : { turnover: 10_000, previousTurnover: 9000 });

  await openAnalytics({}, { routes: { 'GET /analytics': buildWeekOrDay } });

  expect(await screen.findByText('+20%')).toBeOnTheScreen();
});

test('today is compared with the same time a week ago', async () => {
  const dashboard = buildDashboard({ turnover: 4000, lastWeekTurnover: 3200 });
  await openAnalytics({ previousTurnover: 50_000 }, { routes: { 'GET /dashboard': () => dashboard } });

  await press('Today', 'radio');

  expect(await screen.findByText('+25%')).toBeOnTheScreen();
});

test('top products can be ranked by revenue', async () => {
  await openAnalytics();

  await press('Revenue', 'radio');

  expect(screen.getAllByText(/^(Milk|Cheese)$/)[0]).toHaveTextContent('Cheese');
});

test('a missing cost is shown as missing', async () => {
  await openAnalytics({ grossProfit: undefined, revenueWithoutCost: 4000 });

  expect(screen.getByText('Cost missing')).toBeOnTheScreen();
});

test('gross profit says how much revenue it leaves out', async () => {
  await openAnalytics({ revenueWithoutCost: 1000 });

  expect(screen.getByText(/leaves out €10\.00/)).toBeOnTheScreen();
});

test('tax is invisible without a rate', async () => {
  await openAnalytics();

  expect(screen.queryByText(/Tax/)).toBeNull();
});

test('orders paid elsewhere are reported with who handed them over', async () => {
  await openAnalytics({ paidElsewhere: 700, byCashier: [{ ...CASHIER, paidElsewhere: 700 }] });

  expect(screen.getByText('Paid elsewhere €7.00')).toBeOnTheScreen();
});

test("a cashier's marked sales open in the history", async () => {
  const { server } = await openAnalytics(
    { byCashier: [{ ...CASHIER, markedSaleCount: 2 }] },
    { routes: { 'GET /sales': () => ({ items: [] }) } },
  );

  await press(/2 sales to check/);

  expect(await waitForParams(server, 'GET /sales')).toMatchObject({
    from: addDays(getToday(), -6),
    isMarked: true,
    cashierMembershipId: 'cashier-1',
  });
});

test('a period without activity offers a longer one', async () => {
  const { server } = await openAnalytics({ turnover: 0, saleCount: 0, byCashier: [] });

  await press('Show 30 days');

  expect(await waitForParams(server, 'GET /analytics')).toMatchObject({ from: addDays(getToday(), -29) });
});

test('offline, Analytics needs a connection', async () => {
  const { server } = await renderApp();
  server.isReachable = false;

  await press('Analytics');

  expect(await screen.findByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
});

test('figures on screen are called outdated when the connection drops', async () => {
  const { device } = await openAnalytics();

  await act(async () => device.network.setConnected(false));

  expect(screen.getByText('Needs connection. These figures may be out of date.')).toBeOnTheScreen();
});

describe('the product report', () => {
  const buildReport = ({ params }) => ({
    ...CHEESE,
    dailyTurnover: buildDays(params),
    stock: [{ storeId: STORE.id, name: STORE.name, quantity: 4.5 }],
    lastReceipts: [
      { receiptId: 'r-1', number: 7, supplier: 'Dairy Co', qty: 6, unitCost: 1200, postedAt: '2026-03-01T23:30:00Z' },
    ],
  });
  const routes = { 'GET /analytics/products/:id': buildReport };
  const products = [buildProduct({ id: 'cheese', name: 'Cheese', unit: 'kg' })];

  test('shows units, revenue, stock and receipts', async () => {
    await openAnalytics({}, { routes, products, stockLevels: [{ productId: 'cheese', quantity: 4.5 }] });

    await press(/Cheese/);

    for (const text of ['Stock now', '1.238 kg', '€30.00', '4.5 kg', 'No. 7 · 2 Mar 2026']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('keeps the range of Analytics', async () => {
    const { server } = await openAnalytics({}, { routes });
    await press('30 days', 'radio');

    await press(/Cheese/);

    expect(await waitForParams(server, 'GET /analytics/products/cheese')).toMatchObject({
      from: addDays(getToday(), -29),
    });
  });

  test("covers today when it is opened from Home's top products", async () => {
    const { server } = await renderApp({
      routes: { ...routes, 'GET /dashboard': () => buildDashboard({ topProducts: [CHEESE] }) },
    });

    await press(/Cheese/);

    expect(await waitForParams(server, 'GET /analytics/products/cheese')).toMatchObject({ from: getToday() });
  });

  test('returns to the product that it was opened from', async () => {
    await renderApp({ routes, products });
    await press('Products', 'tab');
    await press(/Cheese/);
    await press(/Sales report/);
    await screen.findByText('Stock now');

    await press(/Cheese/);

    await press('Back');
    expect(screen.getByRole('heading', { name: 'Products' })).toBeOnTheScreen();
  });

  test('is returned to from the product that it opened', async () => {
    await openAnalytics({}, { routes, products });
    await press(/Cheese/);
    await screen.findByText('Stock now');
    await press(/Cheese/);

    await press(/Sales report/);

    await press('Back');
    expect(screen.getByRole('heading', { name: 'Analytics' })).toBeOnTheScreen();
  });

  test('needs a connection', async () => {
    const { server } = await openAnalytics({}, { routes });
    server.isReachable = false;

    await press(/Cheese/);

    expect(await screen.findByRole('heading', { name: 'Needs connection' })).toBeOnTheScreen();
  });
});
