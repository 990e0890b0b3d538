/** @import { Schemas } from './types' */

export function createStoresApi(http) {
  return {
    /** @type {(body: Schemas['OrganizationUpdate']) => Promise<Schemas['Organization']>} */
    updateOrganization: (body) => http.patch('/organization', body),

    /** @type {(id: string, body: Schemas['StoreInput']) => Promise<Schemas['Store']>} */
    saveStore: (id, body) => http.put(`/stores/${id}`, body),

    /** @type {(id: string) => Promise<Schemas['Store']>} */
    replaceStoreCode: (id) => http.post(`/stores/${id}/code`),
  };
}
