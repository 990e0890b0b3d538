/** @import { Query, Schemas } from './types' */

export function createStockApi(http) {
  return {
    /** @type {(params: Query<'listStock'>) => Promise<Schemas['StockPage']>} */
    listStock: (params) => http.get('/stock', { params }),

    /** @type {(params: Query<'listStockMovements'>) => Promise<Schemas['StockMovementPage']>} */
    listStockMovements: (params) => http.get('/stock-movements', { params }),

    /** @type {(body: Schemas['StockAdjustment']) => Promise<void>} */
    adjustStock: (body) => http.post('/stock-adjustments', body),

    /** @type {(body: Schemas['StockTransfer']) => Promise<void>} */
    transferStock: (body) => http.post('/stock-transfers', body),
  };
}
