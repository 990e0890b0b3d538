/** @import { Query, Schemas } from './types' */

export function createStockCountsApi(http) {
  return {
    /** @type {(params: Query<'listStockCounts'>) => Promise<Schemas['StockCountPage']>} */
    listStockCounts: (params) => http.get('/stock-counts', { params }),

    /** @type {(id: string) => Promise<Schemas['StockCount']>} */
    getStockCount: (id) => http.get(`/stock-counts/${id}`),

    /** @type {(id: string, body: Schemas['StockCountOperations']) => Promise<Schemas['StockCount']>} */
    applyStockCountOperations: (id, body) => http.post(`/stock-counts/${id}/operations`, body),

    /** @type {(id: string, body: Schemas['DraftPosting']) => Promise<Schemas['StockCount']>} */
    postStockCount: (id, body) => http.post(`/stock-counts/${id}/post`, body),
  };
}
