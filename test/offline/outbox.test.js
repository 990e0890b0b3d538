import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, ConnectionError } from '../../api/errors';
import { createOutbox } from '../../offline/outbox';
import { buildAccount, STORE } from '../support/builders';

const openOutboxes = [];
afterEach(() => openOutboxes.splice(0).forEach((outbox) => outbox.stop()));

/** `getError(saleId)` returns the error with which the server answers, if any. */
async function openOutbox({ getError = () => null, me = buildAccount(), api } = {}) {
  const storedIds = [];
  const createSale = async (sale) => {
    const error = getError(sale.id, storedIds);
    if (error) {
      throw error;
    }
    storedIds.push(sale.id);
    return sale;
  };
  const reportError = jest.fn();
  const outbox = createOutbox({
    api: { createSale, getMe: async () => me, ...api },
    organizationId: me.organization.id,
    getAccount: () => me,
    reportError,
  });
  openOutboxes.push(outbox);
  await outbox.load();
  return { outbox, storedIds, reportError };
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

const getKey = (id) => `outbox/organization-1/${id}`;
const listIds = (outbox) => outbox.store.getState().items.map(({ id }) => id);

async function flushRepeatedly(outbox) {
  for (let attempt = 0; attempt < 10; attempt++) {
    await outbox.flush();
  }
}

async function storePendingSales(ids) {
  const { outbox } = await openOutbox({ getError: () => new ConnectionError() });
  await enqueueSales(outbox, ids);
  outbox.stop();
}

describe('an item that keeps failing', () => {
  test.each([
    ['status 500', refuseWith(500)],
    ["a gateway's page", new ConnectionError()],
  ])('with %s stays pending, and later sales are sent', async (_cause, error) => {
    const { outbox, storedIds } = await openOutbox({ getError: (id) => id === 'A' && error });
    await enqueueSales(outbox, ['A', 'B', 'C']);

    await flushRepeatedly(outbox);

    expect(storedIds).toEqual(['B', 'C']);
    expect(outbox.store.getState()).toMatchObject({ items: [{ id: 'A' }], isDelayed: true });
  });

  test('is not overtaken while the server is unreachable', async () => {
    const getError = jest.fn(() => new ConnectionError());
    const { outbox } = await openOutbox({ getError, api: { getMe: () => Promise.reject(new ConnectionError()) } });
    await enqueueSales(outbox, ['A', 'B']);

    await flushRepeatedly(outbox);

    expect(getError).not.toHaveBeenCalledWith('B', expect.anything());
  });

  test('holds back the closing of the shift that it opens', async () => {
    const api = { openShift: () => Promise.reject(refuseWith(500)), closeShift: jest.fn() };
    const { outbox } = await openOutbox({ api });
    await outbox.enqueue({ id: 'A', type: 'shiftOpening', storeId: STORE.id, payload: {} });
    await outbox.enqueue({ id: 'B', type: 'shiftClosing', storeId: STORE.id, payload: {} });

    await flushRepeatedly(outbox);

    expect(api.closeShift).not.toHaveBeenCalled();
  });
});

describe('failing storage', () => {
  test('a record that cannot be removed does not block later sales', async () => {
    const { outbox, storedIds } = await openOutbox();
    AsyncStorage.removeItem.mockRejectedValueOnce(new Error('disk full'));

    await enqueueSales(outbox, ['A', 'B']);

    expect(storedIds).toEqual(['A', 'B']);
  });

  test('a sale whose write failed halfway is not sent after a restart', async () => {
    const { outbox } = await openOutbox();
    AsyncStorage.multiSet.mockImplementationOnce(async ([[key, text]]) => {
      await AsyncStorage.setItem(key, text);
      throw new Error('disk full');
    });

    await expect(enqueueSales(outbox, ['A'])).rejects.toMatchObject({ code: 'storage_failed' });

    expect(listIds((await openOutbox()).outbox)).toEqual([]);
  });

  test('an unreadable record does not hide the others', async () => {
    await storePendingSales(['A', 'B']);
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big'));
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));

    const { outbox } = await openOutbox();

    expect(outbox.store.getState()).toMatchObject({ items: [{ id: 'B' }], damagedRecords: [{ key: getKey('A') }] });
  });

  test('a corrupt record is kept and reported', async () => {
    await AsyncStorage.setItem(getKey('A'), '{"formatVer');

    const { outbox, reportError } = await openOutbox();
    await outbox.flush();

    expect(await AsyncStorage.getItem(getKey('A'))).toBe('{"formatVer');
    expect(reportError).toHaveBeenCalledWith(new Error('The outbox has 1 damaged records'));
  });
});

test('a queued sale cannot be overwritten by another with its id', async () => {
  await storePendingSales(['A']);
  const { outbox } = await openOutbox();

  await expect(enqueueSales(outbox, ['A'])).rejects.toThrow('would overwrite');
});

test('a late refusal to a stopped outbox does not restore a sale that the next one has sent', async () => {
  let refuseSale;
  const createSale = () => new Promise((_resolve, reject) => (refuseSale = () => reject(refuseWith(422))));
  await storePendingSales(['A']);
  const previous = await openOutbox({ api: { createSale } });
  const sending = previous.outbox.flush();
  const next = await openOutbox();
  previous.outbox.stop();
  await next.outbox.flush();

  refuseSale();
  await sending;

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

/** Opens an outbox that has loaded saleCount pending sales. */
async function openLongOutbox(saleCount, options) {
  const { outbox } = await openOutbox();
  const saleIds = Array.from({ length: saleCount }, (_, index) => `sale-${index}`);
  outbox.stop();
  await enqueueSales(outbox, saleIds);
  return openOutbox(options);
}

test('sending 1,000 sales changes the state about 100 times', async () => {
  const { outbox } = await openLongOutbox(1000);
  const listener = jest.fn();
  outbox.store.subscribe(listener);

  await outbox.flush();

  expect(listener.mock.calls.length).toBeLessThanOrEqual(101);
});

test('a long queue that loses its connection keeps exactly the unsent sales', async () => {
  const getError = (_id, storedIds) => storedIds.length === 15 && new ConnectionError();
  const { outbox } = await openLongOutbox(1000, { getError });

  await outbox.flush();

  expect(outbox.store.getState().items).toHaveLength(985);
});
