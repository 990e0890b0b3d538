import { createStore } from 'zustand';

import { createSyncedTable } from './syncedTable';

/** The stock levels of the stores that the user may see, with one synced table for each. */
export function createStockLevels({ api, files, filePrefix, reportError }) {
  const tablesByStoreId = new Map();
  const store = createStore(() => ({ revision: 0 }));
  const notifySubscribers = () => store.setState(({ revision }) => ({ revision: revision + 1 }));

  // Tables open on first use, because an owner can add a store at any time.
  function openTable(storeId) {
    if (!tablesByStoreId.has(storeId)) {
      const table = createSyncedTable({
        fileName: `${filePrefix}stock-${storeId}.jsonl`,
        files,
        fetchPage: (cursor) => api.listStock({ storeId, cursor }),
        getId: (level) => level.productId,
        reportError,
      });
      table.store.subscribe(notifySubscribers);
      tablesByStoreId.set(storeId, { ...table, loading: table.load() });
    }
    return tablesByStoreId.get(storeId);
  }

  return {
    store,
    load: (storeId) => openTable(storeId).loading,

    async sync(storeId) {
      const table = openTable(storeId);
      await table.loading;
      await table.sync();
    },

    getQuantity: (storeId, productId) => tablesByStoreId.get(storeId)?.rowsById.get(productId)?.quantity ?? 0,

    /** Returns when the store's levels were last complete, or null before their first download. */
    getSyncedAt: (storeId) => tablesByStoreId.get(storeId)?.store.getState().syncedAt ?? null,

    /** Returns the error of the store's last sync, or null when it succeeded. */
    getSyncError: (storeId) => tablesByStoreId.get(storeId)?.store.getState().syncError ?? null,

    /**
     * Returns a selector of `store` for a compute function that scans the catalog. It runs compute once
     * for each revision, and keeps returning the previous result while isEqual(previous, next) holds.
     */
    createSelector(compute, isEqual = Object.is) {
      let cache = null;
      return function selectResult({ revision }) {
        if (cache?.revision !== revision) {
          const result = compute();
          cache = { revision, result: cache && isEqual(cache.result, result) ? cache.result : result };
        }
        return cache.result;
      };
    },
  };
}
