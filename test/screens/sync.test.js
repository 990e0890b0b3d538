import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { createDraftRecords } from '../../offline/draftRecords';
import { writeRecord, writeRecords } from '../../offline/records';
import { buildAccount, buildProduct, buildUnconnectedAccount, STORE } from '../support/builders';
import { refuse } from '../support/fakeServer';
import { press, renderApp } from '../support/renderApp';

const PRODUCT = buildProduct();
const REASON = 'The total does not match the items.';
const REFUSED = { errorCode: 'total_mismatch' };
const DAMAGED_KEY = `outbox/organization-1/${randomUUID()}`;
const CREATED_AT = '2026-03-02T10:00:00Z';
const LINE = { productId: PRODUCT.id, qty: 2, price: 250 };

function buildItem(overrides) {
  const id = randomUUID();
  const payload = { id, lines: [LINE], total: 500, method: 'card' };
  return { id, type: 'sale', storeId: STORE.id, payload, sequence: 1, createdAt: CREATED_AT, ...overrides };
}

const storeItems = (items) => writeRecords(items.map((item) => [`outbox/organization-1/${item.id}`, item]));
const listOutboxKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('outbox/'));

async function openFailedSale(options) {
  const item = buildItem(REFUSED);
  await storeItems([item]);
  const app = await renderApp({ products: [PRODUCT], ...options });
  await press(/1 sale could not be synced/);
  await press(new RegExp(REASON));
  return { ...app, item };
}

async function openFromMore() {
  await press('More', 'tab');
  await press('Sync');
}

async function discardOpenEntry() {
  await press('Discard');
  await press('Discard for good');
}

describe('a failed sale', () => {
  test('shows what was sold', async () => {
    await openFailedSale();

    expect(await screen.findByText(PRODUCT.name)).toBeOnTheScreen();
    expect(screen.getByText('2 × €2.50')).toBeOnTheScreen();
  });

  test('is sent again by Try again', async () => {
    const { server, item } = await openFailedSale();

    await press('Try again');

    await screen.findByText('All synced');
    expect(server.listBodies('POST /sales')).toEqual([item.payload]);
  });

  test('says so when it is refused again', async () => {
    await openFailedSale({ routes: { 'POST /sales': () => refuse(422, 'total_mismatch') } });

    await press('Try again');

    expect(await screen.findByText('Still not synced. It stays on this phone.')).toBeOnTheScreen();
  });

  test('is recorded on the server when a manager discards it', async () => {
    const routes = { 'POST /discarded-sales': () => undefined };
    const { server, item } = await openFailedSale({ me: buildAccount('manager'), routes });

    await discardOpenEntry();

    await screen.findByText('All synced');
    const [{ id, payload, reason }] = server.listBodies('POST /discarded-sales');
    expect([id, JSON.parse(payload).data, reason]).toEqual([item.id, item, 'total_mismatch']);
    expect(await listOutboxKeys()).toEqual([]);
  });

  test('is kept when the server cannot record the discard', async () => {
    const { server } = await openFailedSale();
    server.isReachable = false;

    await discardOpenEntry();

    await screen.findByText(/^Needs connection/);
    expect(await listOutboxKeys()).toHaveLength(1);
  });

  test('cannot be discarded by a cashier', async () => {
    await openFailedSale({ me: buildAccount('cashier') });

    expect(screen.getByText(/^Only the owner or a manager/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
  });
});

test('a pending sale cannot be discarded', async () => {
  await storeItems([buildItem()]);
  await renderApp({ routes: { 'POST /sales': () => refuse(500, 'internal') } });
  await press(/1 sale is saved and waiting for the server/);

  await press(/^Sale.*€5\.00/);

  expect(screen.getByText('Saved on this phone. It will sync by itself.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull();
});

test("a damaged record's text is recorded on the server when it is discarded", async () => {
  await AsyncStorage.setItem(DAMAGED_KEY, '{"formatVer');
  const { server } = await renderApp({ routes: { 'POST /discarded-sales': () => undefined } });
  await press(/1 record could not be synced/);
  await press(/^Damaged record/);

  await discardOpenEntry();

  await screen.findByText('All synced');
  expect(server.listBodies('POST /discarded-sales')).toMatchObject([{ payload: '{"formatVer' }]);
});

test('a failed shift record is not called a sale', async () => {
  await storeItems([buildItem({ type: 'shiftClosing', payload: { countedCash: 12_000 }, errorCode: 'not_found' })]);
  await renderApp();

  await press(/1 record could not be synced/);

  expect(await screen.findByRole('button', { name: /^Shift closing.*€120\.00/ })).toBeOnTheScreen();
});

test('a receipt draft that was refused is listed with its reason', async () => {
  const routes = { 'POST /receipts/:id/operations': () => refuse(422, 'unknown_product') };
  const operations = [{ id: randomUUID(), type: 'setHeader', supplier: 'Valley Dairy' }];
  const drafts = createDraftRecords({ organizationId: 'organization-1', getProduct() {}, reportError() {} });
  await drafts.update(randomUUID(), { kind: 'receipt', storeId: STORE.id, createdAt: CREATED_AT, operations });
  await renderApp({ me: buildAccount('stock_clerk'), routes });

  await press(/1 record could not be synced/);

  expect(await screen.findByRole('button', { name: /Valley Dairy.*not in your catalog/ })).toBeOnTheScreen();
});

test.each([
  ['a stock clerk', 'stock_clerk', STORE.id],
  ["another store's manager", 'manager', 'store-2'],
])('a sale is hidden from %s', async (_member, role, storeId) => {
  await storeItems([buildItem({ ...REFUSED, storeId })]);
  await renderApp({ me: buildAccount(role) });

  await openFromMore();

  expect(await screen.findByText('All synced')).toBeOnTheScreen();
});

test('of 5,000 items only a screenful is rendered', async () => {
  await storeItems(Array.from({ length: 5000 }, (_, sequence) => buildItem({ ...REFUSED, sequence })));
  await renderApp();

  await openFromMore();

  await screen.findByText('5,000 failed');
  expect(screen.getAllByText(REASON).length).toBeLessThan(50);
});

describe("the phone's status", () => {
  const routes = { 'PUT /devices/:id': () => undefined };
  const listReports = (server) => server.listBodies('PUT /devices/:id');

  test('is reported after the queue has been sent', async () => {
    await storeItems([buildItem(), buildItem(REFUSED)]);

    const { server } = await renderApp({ routes });

    await waitFor(() =>
      expect(listReports(server)).toMatchObject([{ storeId: STORE.id, pendingCount: 0, failedCount: 1 }]),
    );
  });

  test('is not repeated while it is unchanged', async () => {
    const { server, sendEvent } = await renderApp({ routes });
    await waitFor(() => expect(listReports(server)).toHaveLength(1));

    await sendEvent({ topic: 'heartbeat' });

    expect(listReports(server)).toHaveLength(1);
  });

  test('is repeated after five minutes', async () => {
    const { server, sendEvent } = await renderApp({ routes });
    await waitFor(() => expect(listReports(server)).toHaveLength(1));
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 5 * 60_000);

    await sendEvent({ topic: 'heartbeat' });
    clock.mockRestore();

    expect(listReports(server)).toHaveLength(2);
  });

  test('is not reported from the sample store', async () => {
    const { server, sendEvent } = await renderApp({ me: buildUnconnectedAccount(), routes });

    await sendEvent({ topic: 'heartbeat' });

    expect(listReports(server)).toEqual([]);
  });
});

describe('a crash', () => {
  const cart = {
    saleId: randomUUID(),
    currencyExponent: 2,
    lines: [{ ...LINE, id: 'line-1', name: PRODUCT.name, unit: 'pcs', taxRate: 0 }],
  };
  let consoleError;

  // React logs each error that a boundary catches.
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  test('while the workspace opens offers a restart, which keeps the cart', async () => {
    await writeRecord('cart/organization-1', cart);
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
    await renderApp({ me: buildAccount('cashier') });

    await press('Restart');

    expect(await screen.findByRole('button', { name: 'Pay €5.00' })).toBeOnTheScreen();
  });

  test('in a screen is reported with the user id', async () => {
    const error = new Error('The camera failed');
    const { device } = await renderApp();
    device.camera.BarcodeView = () => {
      throw error;
    };
    await press('Sell');

    await press('Scan barcode');

    await screen.findByRole('button', { name: 'Restart' });
    expect(device.crashReporter.recordError).toHaveBeenCalledWith(error);
    expect(device.crashReporter.setUserId).toHaveBeenLastCalledWith('user-1');
  });
});
