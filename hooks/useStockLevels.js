import { useMemo } from 'react';
import { useStore } from 'zustand';
import { shallow, useShallow } from 'zustand/shallow';

import { useWorkspace } from './useWorkspace';
import { createStockSelector } from '../offline/stockSelector';
import { listShortages, sumStockValue } from '../utils/stock';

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

/** Returns the result of createStockSelector for stores. Without products it covers the whole catalog. */
function useStockScan({ scan, update }, stores, products) {
  const { catalog, stockLevels } = useWorkspace();
  // Callers build `stores` on each render, so the selector depends on its content.
  const joinedStoreIds = stores.map((store) => store.id).join();
  const selectResult = useMemo(() => {
    const listProducts = () => products ?? catalog.listProducts();
    const storeIds = joinedStoreIds.split(',');
    return createStockSelector({ catalog, stockLevels, storeIds, listProducts, scan, update });
  }, [catalog, joinedStoreIds, products, scan, stockLevels, update]);
  useStore(catalog.store, selectResult);
  return useStore(stockLevels.store, selectResult);
}

const SHORTAGES = {
  scan: listShortages,
  // Most changes start or end no shortage, and then the list stays as it is.
  update: (shortages, before, after) =>
    before.length === after.length && before.every((shortage, index) => shallow(shortage, after[index]))
      ? shortages
      : undefined,
};

const STOCK_VALUE = { scan: sumStockValue, update: (value, before, after) => value - before + after };

const LOW_STOCK_COUNTS = {
  scan(products, storeIds, getQuantity) {
    const lowShortages = listShortages(products, storeIds, getQuantity).filter(({ isLow }) => isLow);
    return { lowCount: lowShortages.length, soldOutCount: lowShortages.filter(({ isSoldOut }) => isSoldOut).length };
  },
  update: (counts, before, after) =>
    shallow(before, after)
      ? counts
      : {
          lowCount: counts.lowCount - before.lowCount + after.lowCount,
          soldOutCount: counts.soldOutCount - before.soldOutCount + after.soldOutCount,
        },
};

/** Returns the result of listShortages. Keep products stable. */
export function useShortages(products, stores) {
  return useStockScan(SHORTAGES, stores, products);
}

/** Returns those of products that are below their minimum in store. */
export function useLowStockProducts(products, store) {
  const shortages = useShortages(products, [store]);
  return useMemo(() => shortages.filter(({ isLow }) => isLow).map(({ product }) => product), [shortages]);
}

export function useStockValue(stores) {
  return useStockScan(STOCK_VALUE, stores);
}

/** Counts a product once for each of stores in which it is below its minimum. */
export function useLowStockCounts(stores) {
  return useStockScan(LOW_STOCK_COUNTS, stores);
}
