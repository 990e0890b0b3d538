import { ApiError, ConnectionError } from '../../api/errors';
import { createOutbox } from '../../offline/outbox';
import { buildAccount, STORE } from '../support/builders';

const openOutboxes = [];
afterEach(() => openOutboxes.splice(0).forEach((outbox) => outbox.stop()));

/** `getError(saleId)` returns the error with which the server answers, if any. */
async function openOutbox({ getError = () => null, me = buildAccount() } = {}) {
  const storedIds = [];
  const createSale = async (sale) => {
    const error = getError(sale.id, storedIds);
    if (error) {
      throw error;
    }
    storedIds.push(sale.id);
    return sale;
  };
  const outbox = createOutbox({
    api: { createSale },
    organizationId: me.organization.id,
    getAccount: () => me,
    reportError() {},
  });
  openOutboxes.push(outbox);
  await outbox.load();
  return { outbox, storedIds };
}

async function enqueueSales(outbox, ids) {
  for (const id of ids) {
    await outbox.enqueue({ id, type: 'sale', storeId: STORE.id, payload: { id } });
  }
  await outbox.flush();
}

const refuseWith = (status, code = 'refused') => new ApiError(status, { code, message: code });

test('a refused sale is kept as failed, and the rest are sent', async () => {
  const { outbox, storedIds } = await openOutbox({ getError: (id) => id === 'B' && refuseWith(422, 'total_mismatch') });

  await enqueueSales(outbox, ['A', 'B', 'C']);

  expect(storedIds).toEqual(['A', 'C']);
  expect(outbox.store.getState().items).toMatchObject([{ id: 'B', errorCode: 'total_mismatch' }]);
});

test('sales that a lost connection held back are sent in order after a restart', async () => {
  const first = await openOutbox({ getError: (_id, storedIds) => storedIds.length === 2 && new ConnectionError() });
  await enqueueSales(first.outbox, ['E', 'D', 'C', 'B', 'A']);
  first.outbox.stop();

  const second = await openOutbox();
  await second.outbox.flush();

  expect([...first.storedIds, ...second.storedIds]).toEqual(['E', 'D', 'C', 'B', 'A']);
});

test.each([401, 403, 408, 429, 500, 503])('a sale stays pending after status %i', async (status) => {
  const { outbox } = await openOutbox({ getError: () => refuseWith(status) });

  await enqueueSales(outbox, ['A']);

  expect(outbox.store.getState().items.map((item) => item.errorCode)).toEqual([undefined]);
});

test('a sale waits while the session may not sell', async () => {
  const { outbox, storedIds } = await openOutbox({ me: buildAccount('stock_clerk') });

  await enqueueSales(outbox, ['A']);

  expect(storedIds).toEqual([]);
  expect(outbox.store.getState().items).toHaveLength(1);
});

test('a pending sale is retried without being asked', async () => {
  jest.useFakeTimers();
  let isReachable = false;
  const { outbox, storedIds } = await openOutbox({ getError: () => !isReachable && new ConnectionError() });
  await enqueueSales(outbox, ['A']);
  isReachable = true;

  await jest.advanceTimersByTimeAsync(30_000);

  expect(storedIds).toEqual(['A']);
  jest.useRealTimers();
});
