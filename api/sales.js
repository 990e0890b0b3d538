/** @import { Query, Schemas } from './types' */

export function createSalesApi(http) {
  return {
    /** @type {(body: Schemas['SaleInput']) => Promise<Schemas['Sale']>} */
    createSale: (body) => http.post('/sales', body),

    /** @type {(params: Query<'listSales'>) => Promise<Schemas['SalePage']>} */
    listSales: (params) => http.get('/sales', { params }),

    /** @type {(params: Query<'findSales'>) => Promise<Schemas['SalePage']>} */
    findSales: (params) => http.get('/sale-lookup', { params }),

    /** @type {(id: string) => Promise<Schemas['SaleDetail']>} */
    getSale: (id) => http.get(`/sales/${id}`),

    /** @type {(id: string, body: Schemas['RefundInput']) => Promise<Schemas['Refund']>} */
    createRefund: (id, body) => http.post(`/sales/${id}/refunds`, body),

    /** @type {(body: Schemas['DiscardedSale']) => Promise<void>} */
    recordDiscardedSale: (body) => http.post('/discarded-sales', body),

    /** @type {() => Promise<Schemas['UnknownBarcodeList']>} */
    listUnknownBarcodes: () => http.get('/unknown-barcodes'),

    /** @type {(params: Query<'listPopularProducts'>) => Promise<Schemas['ProductIdList']>} */
    listPopularProducts: (params) => http.get('/popular-products', { params }),
  };
}
