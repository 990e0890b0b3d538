/** @import { Query, Schemas } from './types' */

export function createReceiptsApi(http) {
  return {
    /** @type {(params: Query<'listReceipts'>) => Promise<Schemas['ReceiptPage']>} */
    listReceipts: (params) => http.get('/receipts', { params }),

    /** @type {(id: string) => Promise<Schemas['Receipt']>} */
    getReceipt: (id) => http.get(`/receipts/${id}`),

    /** @type {(id: string, body: Schemas['ReceiptOperations']) => Promise<Schemas['Receipt']>} */
    applyReceiptOperations: (id, body) => http.post(`/receipts/${id}/operations`, body),

    /** @type {(id: string, body: Schemas['DraftPosting']) => Promise<Schemas['Receipt']>} */
    postReceipt: (id, body) => http.post(`/receipts/${id}/post`, body),

    /** @type {(id: string, body: Schemas['ReceiptReversal']) => Promise<Schemas['Receipt']>} */
    reverseReceipt: (id, body) => http.post(`/receipts/${id}/reversal`, body),

    /** @type {() => Promise<Schemas['SupplierList']>} */
    listSuppliers: () => http.get('/suppliers'),

    /** @type {(params: Query<'getReorderList'>) => Promise<Schemas['ReorderList']>} */
    getReorderList: (params) => http.get('/reorder-list', { params }),
  };
}
