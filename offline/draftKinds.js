import { applyReceiptOperation, EMPTY_RECEIPT } from '../utils/receipt';
import { applyStockCountOperation, EMPTY_STOCK_COUNT, omitUncountedLines } from '../utils/stockCount';

/**
 * For each kind of document that is edited offline: the permission that editing needs, its reducer,
 * the part of the server's draft that the phone keeps, and its requests.
 */
export const DRAFT_KINDS = {
  receipt: {
    permission: 'receive',
    emptyDocument: EMPTY_RECEIPT,
    applyOperation: applyReceiptOperation,
    selectEditablePart: (receipt) => receipt,
    fetchPage: (api, params) => api.listReceipts(params),
    fetchDocument: (api, id) => api.getReceipt(id),
    sendOperations: (api, id, body) => api.applyReceiptOperations(id, body),
    postDocument: (api, id, body) => api.postReceipt(id, body),
  },
  stockCount: {
    permission: 'countStock',
    emptyDocument: EMPTY_STOCK_COUNT,
    applyOperation: applyStockCountOperation,
    selectEditablePart: omitUncountedLines,
    fetchPage: (api, params) => api.listStockCounts(params),
    fetchDocument: (api, id) => api.getStockCount(id),
    sendOperations: (api, id, body) => api.applyStockCountOperations(id, body),
    postDocument: (api, id, body) => api.postStockCount(id, body),
  },
};
