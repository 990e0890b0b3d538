import { createStore } from 'zustand';

import { decodeRecord, encodeRecord } from './records';

const isCache = (cache) => typeof cache.productIdsByStoreId === 'object';

/** The ids of the products that each store sells most often, kept in a file for use offline. */
export function createPopularProducts({ api, files, filePrefix, reportError }) {
  const fileName = `${filePrefix}popular-products.json`;
  const store = createStore(() => ({ productIdsByStoreId: {} }));

  return {
    store,

    async load() {
      store.setState(decodeRecord(await files.readText(fileName), isCache) ?? {});
    },

    /** Downloads the store's list and resolves to it. */
    async sync(storeId) {
      const { items } = await api.listPopularProducts({ storeId });
      store.setState(({ productIdsByStoreId }) => ({
        productIdsByStoreId: { ...productIdsByStoreId, [storeId]: items },
      }));
      await files.writeText(fileName, encodeRecord(store.getState())).catch(reportError);
      return items;
    },
  };
}
