/** @import { Query, Schemas } from './types' */

export function createProductsApi(http) {
  return {
    /** @type {(params: Query<'listProducts'>) => Promise<Schemas['ProductPage']>} */
    listProducts: (params) => http.get('/products', { params }),

    /** @type {(body: Schemas['ProductBulkUpdate']) => Promise<Schemas['ProductList']>} */
    updateProducts: (body) => http.patch('/products', body),

    /** @type {(id: string, body: Schemas['ProductInput']) => Promise<Schemas['Product']>} */
    saveProduct: (id, body) => http.put(`/products/${id}`, body),

    /** @type {(id: string) => Promise<void>} */
    deleteProduct: (id) => http.delete(`/products/${id}`),

    /** @type {(body: Schemas['ProductSelection']) => Promise<Schemas['ProductList']>} */
    assignInternalBarcodes: (body) => http.post('/internal-barcodes', body),

    /** @type {(id: string) => Promise<Schemas['Product']>} */
    deleteProductPhoto: (id) => http.delete(`/products/${id}/photo`),
  };
}
