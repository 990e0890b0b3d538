/** @import { Query, Schemas } from './types' */

// A 20 MB file on a slow mobile connection, plus the time that the server needs for it.
const UPLOAD_CONFIG = { timeout: 300_000 };

/** A file is the `formPart` of a device service. axios leaves the content type and its boundary to the platform. */
function toFormData(fields) {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  return formData;
}

// An error is JSON in the same ArrayBuffer. Any other content type is not from the API.
function decodePhotoResponse(buffer, headers) {
  const contentType = headers['content-type'] ?? '';
  if (contentType.startsWith('application/json')) {
    return JSON.parse(new TextDecoder().decode(buffer));
  }
  return contentType === 'image/jpeg' ? new Uint8Array(buffer) : null;
}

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

    /** @type {(id: string, file: object) => Promise<Schemas['Product']>} */
    saveProductPhoto: (id, file) => http.put(`/products/${id}/photo`, toFormData({ file }), UPLOAD_CONFIG),

    /** @type {(photoId: string) => Promise<Uint8Array>} */
    getProductPhoto: (photoId) =>
      http.get(`/product-photos/${photoId}`, { responseType: 'arraybuffer', transformResponse: decodePhotoResponse }),

    /** @type {(upload: { file: object, storeId: string, dryRun: boolean, options: Schemas['ProductImportOptions'] }) => Promise<Schemas['ProductImportResult']>} */
    importProducts: ({ options, ...fields }) =>
      http.post('/product-imports', toFormData({ ...fields, options: JSON.stringify(options) }), UPLOAD_CONFIG),
  };
}
