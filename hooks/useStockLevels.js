import { useMemo } from 'react';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';

import { useWorkspace } from './useWorkspace';
import { listShortages, sumStockValue } from '../utils/stock';

const areShortagesEqual = (previous, next) =>
  previous.length === next.length && previous.every((shortage, index) => shallow(shortage, next[index]));

/** Returns the quantity, or null before the store's first download. It renders again only when that changes. */
export function useStockQuantity(storeId, productId) {
  const { stockLevels } = useWorkspace();
  return useStore(stockLevels.store, () =>
    stockLevels.getSyncedAt(storeId) ? stockLevels.getQuantity(storeId, productId) : null,
  );
}

/** Returns the product's quantity in each of stores. It renders again only when one of them changes. */
export function useStockQuantities(stores, productId) {
  const { stockLevels } = useWorkspace();
  return useStore(
    stockLevels.store,
    useShallow(() => stores.map((store) => stockLevels.getQuantity(store.id, productId))),
  );
}

/** `isLoading` and `error` concern only the first download of stores; after it their levels work offline. */
export function useStockDownload(stores) {
  const { stockLevels } = useWorkspace();
  return useStore(
    stockLevels.store,
    useShallow(() => {
      const pendingStores = stores.filter((store) => !stockLevels.getSyncedAt(store.id));
      const error = pendingStores.map((store) => stockLevels.getSyncError(store.id)).find(Boolean);
      return { isLoading: pendingStores.length > 0 && !error, error };
    }),
  );
}

/** Returns the oldest `syncedAt` of stores, null until all are downloaded, and whether a last sync failed. */
export function useStockSyncStatus(stores) {
  const { stockLevels } = useWorkspace();
  return useStore(
    stockLevels.store,
    useShallow(() => {
      const times = stores.map((store) => stockLevels.getSyncedAt(store.id));
      return {
        syncedAt: times.includes(null) ? null : times.sort()[0],
        hasFailed: stores.some((store) => stockLevels.getSyncError(store.id)),
      };
    }),
  );
}

/** Returns scan(products, storeIds, getQuantity) for the downloaded stores, computed once for each change. */
function useStockScan(scan, products, stores, isEqual) {
  const { stockLevels } = useWorkspace();
  // Callers build `stores` on each render, so the selector depends on its content.
  const joinedStoreIds = stores.map((store) => store.id).join();
  const selectResult = useMemo(() => {
    const listDownloadedStoreIds = () => joinedStoreIds.split(',').filter(stockLevels.getSyncedAt);
    return stockLevels.createSelector(() => scan(products, listDownloadedStoreIds(), stockLevels.getQuantity), isEqual);
  }, [isEqual, joinedStoreIds, products, scan, stockLevels]);
  return useStore(stockLevels.store, selectResult);
}

/** Returns the result of listShortages. The array changes only with its content. */
export function useShortages(products, stores) {
  return useStockScan(listShortages, products, stores, areShortagesEqual);
}

export function useStockValue(products, stores) {
  return useStockScan(sumStockValue, products, stores);
}

/** Returns those of products that are below their minimum in store. */
export function useLowStockProducts(products, store) {
  const shortages = useShortages(products, [store]);
  return useMemo(() => shortages.filter(({ isLow }) => isLow).map(({ product }) => product), [shortages]);
}

/** Counts a product once for each of stores in which it is below its minimum. */
export function useLowStockCounts(products, stores) {
  const lowShortages = useShortages(products, stores).filter(({ isLow }) => isLow);
  return { lowCount: lowShortages.length, soldOutCount: lowShortages.filter(({ isSoldOut }) => isSoldOut).length };
}
