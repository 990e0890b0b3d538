/** @import { Query, Schemas } from './types' */

export function createOrdersApi(http) {
  return {
    /** @type {(params: Query<'listOrders'>) => Promise<Schemas['OrderPage']>} */
    listOrders: (params) => http.get('/orders', { params }),

    /** @type {(body: Schemas['OrderInput']) => Promise<Schemas['Order']>} */
    createOrder: (body) => http.post('/orders', body),

    /** @type {() => Promise<Schemas['OrderSummary']>} */
    getOrderSummary: () => http.get('/order-summary'),

    /** @type {(id: string) => Promise<Schemas['Order']>} */
    getOrder: (id) => http.get(`/orders/${id}`),

    /** @type {(id: string, body: Schemas['OrderUpdate']) => Promise<Schemas['Order']>} */
    updateOrder: (id, body) => http.put(`/orders/${id}`, body),

    /** @type {(id: string, body: Schemas['OrderStatusChange']) => Promise<Schemas['Order']>} */
    changeOrderStatus: (id, body) => http.post(`/orders/${id}/status`, body),
  };
}
