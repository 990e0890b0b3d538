import { createStore } from 'zustand';

import { createSyncedTable } from './syncedTable';
import { waitForIdle } from './tasks';

/**
 * The stock levels of the stores that the user may see, with one synced table for each. The state's `changes`
 * are the levels of `storeId` that its `revision` changed, or null when any of them may have changed.
 */
export function createStockLevels({ api, files, filePrefix, reportError }) {
  const tablesByStoreId = new Map();
  const store = createStore(() => ({ revision: 0, storeId: null, changes: null }));
  let lastLoading = Promise.resolve();

  function publishTableState(storeId, state, previousState) {
    const changes = state.revision === previousState.revision ? [] : state.changes;
    const isFirstCompletion = state.syncedAt && !previousState.syncedAt;
    store.setState(({ revision }) => ({
      revision: revision + 1,
      storeId,
      changes: isFirstCompletion ? null : changes,
    }));
  }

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
      table.store.subscribe((state, previousState) => publishTableState(storeId, state, previousState));
      // Selling needs no stock, so the files are read one at a time while the app is idle.
      lastLoading = lastLoading.then(waitForIdle).then(table.load);
      tablesByStoreId.set(storeId, { ...table, loading: lastLoading });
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

    /** Reports whether the store's file has been read. Until then getSyncedAt is null, as before a download. */
    isLoaded: (storeId) => tablesByStoreId.get(storeId)?.store.getState().isLoaded ?? false,

    /** Returns when the store's levels were last complete, or null before their first download. */
    getSyncedAt: (storeId) => tablesByStoreId.get(storeId)?.store.getState().syncedAt ?? null,

    /** Returns the error of the store's last sync, or null when it succeeded. */
    getSyncError: (storeId) => tablesByStoreId.get(storeId)?.store.getState().syncError ?? null,
  };
}
