import { STORE } from './builders';
import { refuse } from './fakeServer';
import { applyReceiptOperation, EMPTY_RECEIPT, getTotalCost } from '../../utils/receipt';

/**
 * Returns fake server `routes` for receipts, which apply each operation id once, and the stored `receiptsById`.
 * They use the app's own reducer; the end-to-end tests compare it with the real server.
 */
export function createFakeReceipts(products, receipts = []) {
  const receiptsById = new Map(receipts.map((receipt) => [receipt.id, receipt]));
  const appliedIds = new Set();
  const getProduct = (id) => products.find((product) => product.id === id);

  function saveReceipt(receipt) {
    receiptsById.set(receipt.id, { ...receipt, totalCost: getTotalCost(receipt.lines) });
    return getReceipt(receipt);
  }

  function getReceipt({ id }) {
    return JSON.parse(JSON.stringify(receiptsById.get(id) ?? refuse(404, 'not_found')));
  }

  function applyOperations({ id, body: { storeId, operations } }) {
    let receipt = receiptsById.get(id) ?? buildReceipt({ id, storeId, number: receiptsById.size + 1, supplier: '' });
    for (const operation of operations.filter((candidate) => !appliedIds.has(candidate.id))) {
      appliedIds.add(operation.id);
      receipt =
        operation.type === 'discard'
          ? { ...receipt, status: 'discarded' }
          : applyReceiptOperation(receipt, operation, getProduct);
    }
    return saveReceipt({ ...receipt, version: receipt.version + 1 });
  }

  function postReceipt({ id, body }) {
    const receipt = receiptsById.get(id);
    return body.version === receipt.version
      ? saveReceipt({ ...receipt, status: 'posted', postedAt: new Date().toISOString() })
      : refuse(409, 'stale_version');
  }

  const listReceipts = () => ({
    items: [...receiptsById.values()]
      .filter(({ status }) => status !== 'discarded')
      .map(({ lines, ...summary }) => ({ ...summary, lineCount: lines.length })),
  });

  return {
    receiptsById,
    routes: {
      'GET /receipts': listReceipts,
      'GET /receipts/:id': getReceipt,
      'POST /receipts/:id/operations': applyOperations,
      'POST /receipts/:id/post': postReceipt,
      'GET /suppliers': () => ({ items: ['Valley Dairy', 'Paper Co'] }),
    },
  };
}

export function buildReceipt(overrides) {
  return {
    ...EMPTY_RECEIPT,
    id: 'receipt-1',
    storeId: STORE.id,
    number: 1,
    supplier: 'Paper Co',
    status: 'draft',
    version: 1,
    totalCost: 0,
    createdAt: '2027-01-05T09:00:00Z',
    createdByName: 'Clerk',
    ...overrides,
  };
}
