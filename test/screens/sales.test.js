import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, STORE } from '../support/builders';
import { refuse } from '../support/fakeServer';
import { press, renderApp, type } from '../support/renderApp';

const LINE = { unit: 'pcs', discount: 0, taxRate: 0, tax: 0, refundedQty: 0 };
const SALE = {
  id: 'sale-1',
  number: 'A1B2-C3D4-E5F6',
  storeId: STORE.id,
  method: 'card',
  total: 2100,
  cashAmount: 0,
  cardAmount: 2100,
  taxIncluded: true,
  marks: [],
  localDate: '2026-03-10',
  createdAt: '2026-03-10T09:12:00Z',
  lines: [
    { ...LINE, lineNumber: 1, name: 'Teapot', qty: 1, price: 2000, discount: 500, total: 1500 },
    { ...LINE, lineNumber: 2, name: 'Cup', qty: 2, price: 300, total: 600 },
  ],
};

const toListItem = (sale) => ({
  ...sale,
  cashierName: 'Early cashier',
  lineCount: sale.lines.length,
  refundedTotal: 0,
});

const buildRefund = (input) => ({
  ...input,
  saleId: SALE.id,
  lines: [{ lineNumber: 1, name: 'Teapot', qty: 1, total: 1500 }],
  total: 1500,
  memberName: 'Early cashier',
  createdAt: '2026-03-11T10:00:00Z',
});

function startApp({ role = 'owner', sales = [SALE], routes } = {}) {
  return renderApp({
    me: buildAccount(role),
    routes: {
      'GET /sales': () => ({ items: sales.map(toListItem) }),
      'GET /sale-lookup': () => ({ items: sales.map(toListItem) }),
      'GET /sales/:id': () => ({ sale: sales[0], cashierName: 'Early cashier', refunds: [] }),
      'POST /sales/:id/refunds': ({ body }) => buildRefund(body),
      ...routes,
    },
  });
}

async function openHistory(options) {
  const app = await startApp(options);
  await press('More', 'tab');
  await press('Sales');
  return app;
}

async function openSale(options) {
  const app = await openHistory(options);
  await press(/A1B2/);
  return app;
}

async function chooseTeapotRefund(options) {
  const app = await openSale(options);
  await press('Refund');
  await press('One more: Teapot');
  return app;
}

async function submitRefund() {
  await press(/^Refund €/);
  await press('Confirm refund');
}

async function openFindSale() {
  const app = await startApp({ role: 'cashier' });
  await press('More actions');
  await press(/Find a sale/);
  return app;
}

const getLastParams = (server, route) => server.requests.findLast((request) => request.route === route).params;

describe('the history', () => {
  test('each day has one heading', async () => {
    await openHistory({ sales: [SALE, { ...SALE, id: 'sale-2' }, { ...SALE, id: 'sale-3', localDate: '2026-03-09' }] });

    expect(await screen.findAllByRole('heading', { name: /March/ })).toHaveLength(2);
  });

  test('the next page loads at the end of the list', async () => {
    const olderSale = { ...SALE, id: 'sale-2', localDate: '2026-03-09' };
    const listSales = ({ params }) =>
      params.cursor ? { items: [toListItem(olderSale)] } : { items: [toListItem(SALE)], nextCursor: 'page-2' };

    await openHistory({ routes: { 'GET /sales': listSales } });

    expect(await screen.findByText('Monday, 9 March')).toBeVisible();
  });

  test('the Marked filter asks for marked sales only', async () => {
    const { server } = await openHistory();

    await press('Marked', 'radio');

    expect(getLastParams(server, 'GET /sales').isMarked).toBe(true);
  });
});

describe('a sale', () => {
  test('a mark is explained', async () => {
    await openSale({ sales: [{ ...SALE, marks: ['discount_not_allowed'] }] });

    expect(await screen.findByText(/A discount was given by someone who may not give one/)).toBeVisible();
  });

  test('its receipt can be printed again', async () => {
    const { device } = await openSale();

    await press('Print');

    await waitFor(() =>
      expect(device.printing.printHtml).toHaveBeenCalledWith(
        expect.objectContaining({ html: expect.stringContaining(SALE.number) }),
      ),
    );
  });

  test('a cashier looks it up by the number on the receipt', async () => {
    const { server } = await openFindSale();

    await type('Number on the receipt', 'a1b2');

    await waitFor(() => expect(getLastParams(server, 'GET /sale-lookup')).toEqual({ number: 'a1b2' }));
  });

  test('a cashier without the permission cannot refund it', async () => {
    await openFindSale();

    await press(/A1B2/);

    await screen.findByText('For a refund, ask a manager or the owner.');
    expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
  });
});

describe('a refund', () => {
  test('20.00 sold at 25% off refunds 15.00', async () => {
    await chooseTeapotRefund();

    expect(screen.getByRole('button', { name: 'Refund €15.00' })).toBeEnabled();
  });

  test('Select all refunds the whole sale', async () => {
    await chooseTeapotRefund();

    await press('Select all');

    expect(screen.getByRole('button', { name: 'Refund €21.00' })).toBeEnabled();
  });

  test('the chosen method and stock option are sent', async () => {
    const { server } = await chooseTeapotRefund();

    await press('Cash', 'radio');
    await press('Return to stock', 'switch');
    await submitRefund();

    expect(server.listBodies('POST /sales/:id/refunds')).toMatchObject([
      { lines: [{ lineNumber: 1, qty: 1 }], method: 'cash', returnsToStock: false },
    ]);
  });

  test('a retry reuses the id', async () => {
    const { server } = await chooseTeapotRefund({ routes: { 'POST /sales/:id/refunds': () => refuse(503, 'busy') } });

    await submitRefund();
    await submitRefund();

    const [first, second] = server.listBodies('POST /sales/:id/refunds');
    expect(second.id).toBe(first.id);
  });

  test('it completes when it was stored but the response was lost', async () => {
    const refunds = [];
    await chooseTeapotRefund({
      routes: {
        'GET /sales/:id': () => ({ sale: SALE, cashierName: 'Early cashier', refunds: [...refunds] }),
        'POST /sales/:id/refunds': ({ body }) => {
          refunds.push(buildRefund(body));
          throw new Error('Network Error');
        },
      },
    });

    await submitRefund();

    expect(await screen.findByText('Refund complete')).toBeVisible();
  });

  test('it needs a connection', async () => {
    const { server, sendEvent } = await chooseTeapotRefund();

    server.isReachable = false;
    await sendEvent({ topic: 'sales' });

    await screen.findByText('Offline. A refund needs a connection.');
    expect(screen.getByRole('button', { name: 'Refund €15.00' })).toBeDisabled();
  });
});
