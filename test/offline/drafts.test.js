import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError, ConnectionError } from '../../api/errors';
import { createDrafts } from '../../offline/drafts';
import { buildAccount, buildProduct, STORE } from '../support/builders';
import { buildReceipt, createFakeReceipts } from '../support/fakeDrafts';

const milk = buildProduct({ name: 'Milk' });
const SCAN = { type: 'addQty', productId: milk.id, qtyDelta: 1 };

const openStores = [];
afterEach(() => openStores.splice(0).forEach((drafts) => drafts.stop()));

function createApi() {
  const { routes, receiptsById } = createFakeReceipts([milk]);
  const applyOperations = async (id, body) => routes['POST /receipts/:id/operations']({ id, body });
  return { receiptsById, applyOperations, applyReceiptOperations: jest.fn(applyOperations) };
}

function createOfflineApi() {
  return { applyReceiptOperations: () => Promise.reject(new ConnectionError()) };
}

async function openDrafts(api, me = buildAccount()) {
  const drafts = createDrafts({
    api,
    organizationId: me.organization.id,
    getAccount: () => me,
    getProduct: () => milk,
    queryClient: { invalidateQueries() {}, removeQueries() {} },
    reportError() {},
  });
  openStores.push(drafts);
  await drafts.load();
  return drafts;
}

/** Stores a receipt with one scan that the server has not seen, and returns its id. */
async function storeOfflineDraft() {
  const drafts = await openDrafts(createOfflineApi());
  const id = drafts.create('receipt', STORE.id, [SCAN]);
  await drafts.save(id);
  drafts.stop();
  return id;
}

const getDraft = (drafts, id) => drafts.store.getState().draftsById[id];
const getScannedQty = (drafts, id) => getDraft(drafts, id).document.lines[0].scannedQty;
const createApiError = (status, code) => new ApiError(status, { code, message: code });

test('an offline draft is sent after a restart', async () => {
  const id = await storeOfflineDraft();
  const drafts = await openDrafts(createApi());

  await drafts.flush();

  expect(getDraft(drafts, id)).toMatchObject({ operations: [], document: { number: 1, lines: [{ scannedQty: 1 }] } });
});

test('scans in quick succession share one request', async () => {
  const api = createApi();
  const drafts = await openDrafts(api);
  const id = drafts.create('receipt', STORE.id, [SCAN]);
  drafts.edit(id, SCAN);
  drafts.edit(id, SCAN);

  await drafts.flush();

  expect(api.applyReceiptOperations).toHaveBeenCalledTimes(1);
});

test('a queue above the limit of one request is sent in several', async () => {
  const api = createApi();
  const drafts = await openDrafts(api);
  drafts.create('receipt', STORE.id, Array(5001).fill(SCAN));

  await drafts.flush();

  expect(api.applyReceiptOperations.mock.calls.map(([, body]) => body.operations.length)).toEqual([5000, 1]);
});

test('a scan made during a request is kept', async () => {
  const api = createApi();
  const drafts = await openDrafts(api);
  const id = drafts.create('receipt', STORE.id, [SCAN]);
  api.applyReceiptOperations.mockImplementationOnce((...request) => {
    drafts.edit(id, SCAN);
    return api.applyOperations(...request);
  });

  await drafts.flush();

  expect(api.receiptsById.get(id).lines).toMatchObject([{ scannedQty: 2 }]);
});

describe('after a lost response', () => {
  async function loseResponse() {
    const api = createApi();
    api.applyReceiptOperations.mockImplementationOnce(async (...request) => {
      await api.applyOperations(...request);
      throw new ConnectionError();
    });
    const drafts = await openDrafts(api);
    const id = drafts.create('receipt', STORE.id, [SCAN]);
    await drafts.flush();
    return { api, drafts, id };
  }

  test('the retry counts the scan once', async () => {
    const { drafts, id } = await loseResponse();

    await drafts.flush();

    expect(getScannedQty(drafts, id)).toBe(1);
  });

  test('a fetched document does not show the queued scan twice', async () => {
    const { api, drafts, id } = await loseResponse();

    drafts.receiveDocument('receipt', api.receiptsById.get(id));

    expect(getScannedQty(drafts, id)).toBe(1);
  });
});

test.each([
  ['an older version', { version: 2 }, { version: 1 }],
  ['the draft of a posted receipt', { status: 'posted' }, { status: 'draft' }],
])('a late response with %s is ignored', async (_name, current, late) => {
  const drafts = await openDrafts(createApi());
  drafts.receiveDocument('receipt', buildReceipt(current));

  drafts.receiveDocument('receipt', buildReceipt(late));

  expect(getDraft(drafts, 'receipt-1').document).toMatchObject(current);
});

describe('after a refusal', () => {
  async function refuseScan() {
    const api = createApi();
    api.applyReceiptOperations.mockRejectedValueOnce(createApiError(422, 'amount_too_large'));
    const drafts = await openDrafts(api);
    drafts.receiveDocument('receipt', buildReceipt());
    drafts.edit('receipt-1', SCAN);
    await drafts.flush();
    return drafts;
  }

  test('the edits and the reason survive a restart, unsent', async () => {
    await refuseScan();
    const drafts = await openDrafts(createApi());

    await drafts.flush();

    expect(getDraft(drafts, 'receipt-1')).toMatchObject({ operations: [SCAN], refusal: { code: 'amount_too_large' } });
  });

  test('a further edit sends them again', async () => {
    const drafts = await refuseScan();

    drafts.edit('receipt-1', { type: 'setLine', productId: milk.id, unitCost: 1 });
    await drafts.flush();

    expect(getDraft(drafts, 'receipt-1').operations).toEqual([]);
  });

  test("dropping them returns to the server's state", async () => {
    const drafts = await refuseScan();

    await drafts.dropOperations('receipt-1');

    expect(getDraft(drafts, 'receipt-1').document).toEqual(buildReceipt());
  });

  test('the draft cannot be reviewed for posting', async () => {
    const drafts = await refuseScan();

    await expect(drafts.fetchForReview('receipt', 'receipt-1')).rejects.toMatchObject({ code: 'amount_too_large' });
  });
});

test('a server failure on one draft does not hold up another', async () => {
  const api = createApi();
  api.applyReceiptOperations.mockRejectedValueOnce(createApiError(500, 'internal'));
  const drafts = await openDrafts(api);
  const ids = [drafts.create('receipt', STORE.id, [SCAN]), drafts.create('receipt', STORE.id, [SCAN])];

  await drafts.flush();

  expect(ids.map((id) => getDraft(drafts, id).operations.length)).toEqual([1, 0]);
});

test('a draft waits while the session may not receive', async () => {
  const id = await storeOfflineDraft();
  const drafts = await openDrafts(createApi(), buildAccount('cashier'));

  await drafts.flush();

  expect(getDraft(drafts, id).operations).toHaveLength(1);
});

test('unsent scans move to the follow-up of a closed draft', async () => {
  const api = createApi();
  const drafts = await openDrafts(api);
  const id = drafts.create('receipt', STORE.id, [SCAN]);
  api.applyReceiptOperations.mockImplementationOnce((_id, body) => {
    drafts.edit(id, SCAN);
    return api.applyOperations('follow-up', body);
  });

  await drafts.flush();

  const { draftsById } = (await openDrafts(createOfflineApi())).store.getState();
  expect(Object.values(draftsById)).toMatchObject([{ id: 'follow-up', document: { lines: [{ scannedQty: 2 }] } }]);
});

test('a discarded draft leaves storage once the server has confirmed it', async () => {
  const id = await storeOfflineDraft();
  const drafts = await openDrafts(createApi());

  await drafts.discard(id);
  await drafts.flush();

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a full count is stored without the products that were not counted', async () => {
  const drafts = await openDrafts(createApi());
  const lines = [{ isCounted: true }, { isCounted: false }];

  drafts.receiveDocument('stockCount', { id: 'count-1', storeId: STORE.id, status: 'draft', version: 1, lines });

  expect(getDraft(drafts, 'count-1').serverDocument.lines).toEqual([{ isCounted: true }]);
});

test('a draft too large for Android to read back is not reported as saved', async () => {
  const drafts = await openDrafts(createOfflineApi());

  const id = drafts.create('receipt', STORE.id, Array(8001).fill(SCAN));

  await expect(drafts.save(id)).rejects.toMatchObject({ code: 'storage_failed' });
});

test('a damaged record is kept when its draft is opened again', async () => {
  const id = await storeOfflineDraft();
  const [key] = await AsyncStorage.getAllKeys();
  await AsyncStorage.setItem(key, '{"formatVers');
  const drafts = await openDrafts(createApi());

  drafts.receiveDocument('receipt', buildReceipt({ id }));
  await drafts.save(id);

  expect((await openDrafts(createApi())).store.getState().damagedRecords).toMatchObject([
    { key, text: '{"formatVers' },
  ]);
});
