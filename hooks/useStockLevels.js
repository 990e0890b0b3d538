import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useFocusedStore } from './useFocusedStore';
import { useWorkspace } from './useWorkspace';
import { sumBy } from '../utils/decimal';
import { groupShortagesByProduct } from '../utils/stock';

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

/**
 * `isLoading` lasts until the levels of stores are read from the phone, or else downloaded.
 * `isDownloading` and `error` concern only that first download; after it the levels work offline.
 */
export function useStockDownload(stores) {
  const { stockLevels } = useWorkspace();
  return useStore(
    stockLevels.store,
    useShallow(() => {
      const pendingStores = stores.filter((store) => !stockLevels.getSyncedAt(store.id));
      const error = pendingStores.map((store) => stockLevels.getSyncError(store.id)).find(Boolean);
      return {
        isLoading: pendingStores.length > 0 && !error,
        isDownloading: pendingStores.some((store) => stockLevels.isLoaded(store.id)) && !error,
        error,
      };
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

/** Returns getSummary(store.id) for each of stores, where getSummary comes from offline/stockSummaries.js. */
function useStockSummaries(getSummary, stores) {
  const { catalog, stockLevels } = useWorkspace();
  const selectSummaries = useShallow(() => stores.map((store) => getSummary(store.id)));
  useFocusedStore(catalog.store, selectSummaries);
  return useFocusedStore(stockLevels.store, selectSummaries);
}

function useShortagesByProduct(stores) {
  const storeShortages = useStockSummaries(useWorkspace().stockSummaries.getShortages, stores);
  return useMemo(() => groupShortagesByProduct(storeShortages), [storeShortages]);
}

/** Returns the entries of listShortages for products and stores. Keep products stable. */
export function useShortages(products, stores) {
  const shortagesByProduct = useShortagesByProduct(stores);
  return useMemo(
    () =>
      products
        .filter((product) => shortagesByProduct.has(product))
        .flatMap((product) => shortagesByProduct.get(product)),
    [products, shortagesByProduct],
  );
}

/** Returns those of products that are below their minimum in store. */
export function useLowStockProducts(products, store) {
  const shortages = useShortages(products, [store]);
  return useMemo(() => shortages.filter(({ isLow }) => isLow).map(({ product }) => product), [shortages]);
}

export function useStockValue(stores) {
  return sumBy(useStockSummaries(useWorkspace().stockSummaries.getValue, stores), (value) => value);
}

/** Counts a product once for each of stores in which it is below its minimum. */
export function useLowStockCounts(stores) {
  const storeShortages = useStockSummaries(useWorkspace().stockSummaries.getShortages, stores);
  return useMemo(() => {
    const lowShortages = storeShortages.flatMap((shortages) => [...shortages.values()].filter(({ isLow }) => isLow));
    return { lowCount: lowShortages.length, soldOutCount: lowShortages.filter(({ isSoldOut }) => isSoldOut).length };
  }, [storeShortages]);
}
