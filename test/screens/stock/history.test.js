import { act, fireEvent, screen } from '@testing-library/react-native';

import { STORE } from '../../support/builders';
import { refuse } from '../../support/fakeServer';
import { press, type } from '../../support/renderApp';
import { milk, renderStockApp } from '../../support/stock';

function buildMovement(overrides) {
  const occurredAt = '2026-03-02T09:30:00Z';
  return {
    id: 1,
    qtyDelta: 12,
    balance: 16,
    documentId: 'document-1',
    memberName: 'Early cashier',
    occurredAt,
    ...overrides,
  };
}

async function openHistory({ movements = [], routes, ...options } = {}) {
  const app = await renderStockApp({
    stores: [STORE],
    routes: { 'GET /stock-movements': () => ({ items: movements }), ...routes },
    ...options,
  });
  await press(/Low stock/);
  await press(/Milk/);
  return app;
}

describe('history', () => {
  test('a movement shows its document, store time, member, change and balance', async () => {
    await openHistory({ movements: [buildMovement({ kind: 'receipt', documentNumber: '42' })] });

    expect(await screen.findByRole('button', { name: /Receipt #42/ })).toHaveTextContent(
      /2 Mar, 10:30.*Early cashier.*\+12.*16 left/,
    );
  });

  test('a movement opens its document', async () => {
    const { server } = await openHistory({ movements: [buildMovement({ kind: 'receipt', documentNumber: '42' })] });

    await press(/Receipt #42/);

    expect(server.requests.map(({ route }) => route)).toContain('GET /receipts/document-1');
  });

  test('a stock clerk has no link to a sale', async () => {
    await openHistory({ role: 'stock_clerk', movements: [buildMovement({ kind: 'sale', documentNumber: 'AB12' })] });

    await screen.findByText('Sale AB12');

    expect(screen.queryByRole('button', { name: /Sale AB12/ })).toBeNull();
  });

  test('a stock clerk cannot adjust', async () => {
    await openHistory({ role: 'stock_clerk' });

    await screen.findByText('No changes yet');

    expect(screen.queryByRole('button', { name: 'Adjust' })).toBeNull();
  });

  test('reaching the end loads the next page', async () => {
    const firstPage = { items: [buildMovement({ id: 2, kind: 'adjustment', reason: 'lost' })], nextCursor: 'next' };
    const lastPage = { items: [buildMovement({ kind: 'opening' })] };
    await openHistory({ routes: { 'GET /stock-movements': ({ params }) => (params.cursor ? lastPage : firstPage) } });
    const row = await screen.findByText('Lost');

    await act(async () => fireEvent(row, 'endReached'));

    expect(await screen.findByText('Opening stock')).toBeOnTheScreen();
  });
});

describe('adjustment', () => {
  async function fillAdjustment(qty, options) {
    const app = await openHistory(options);
    await press('Adjust');
    await type('Quantity', qty);
    return app;
  }

  test('expired goods lower the stock', async () => {
    const { server } = await fillAdjustment('3');
    await press('Expired', 'radio');

    await press('Save adjustment');

    expect(server.listBodies('POST /stock-adjustments')).toMatchObject([
      { storeId: STORE.id, productId: milk.id, qtyDelta: -3, reason: 'expired' },
    ]);
  });

  test('a correction can raise the stock', async () => {
    const { server } = await fillAdjustment('3');
    await press('Correction', 'radio');
    await press('Add', 'radio');

    await press('Save adjustment');

    expect(server.listBodies('POST /stock-adjustments')).toMatchObject([{ qtyDelta: 3, reason: 'correction' }]);
  });

  test.each([
    ['0', 'Enter more than 0'],
    ['1.5', 'Enter a whole number'],
  ])('a quantity of %s pieces is refused beside its field', async (qty, message) => {
    await fillAdjustment(qty);

    await press('Save adjustment');

    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  });

  test('a retry sends the same id', async () => {
    const { server } = await fillAdjustment('3', { routes: { 'POST /stock-adjustments': () => refuse(503, 'busy') } });
    await press('Save adjustment');

    await press('Save adjustment');

    const [first, second] = server.listBodies('POST /stock-adjustments');
    expect(second).toEqual(first);
  });

  test('the new level shows without an event', async () => {
    const { levels } = await fillAdjustment('3');
    levels[STORE.id][milk.id] = 1;

    await press('Save adjustment');

    await press('Back');
    expect(await screen.findByText('1 · Low')).toBeOnTheScreen();
  });
});
