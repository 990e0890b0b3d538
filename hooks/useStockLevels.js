import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useWorkspace } from './useWorkspace';
import { isLowStock } from '../utils/stock';

/** Returns the quantity, or null before the store's first download. It renders again only when that changes. */
export function useStockQuantity(storeId, productId) {
  const { stockLevels } = useWorkspace();
  return useStore(stockLevels.store, () =>
    stockLevels.getSyncedAt(storeId) ? stockLevels.getQuantity(storeId, productId) : null,
  );
}

/** Returns `{ product, quantity }` for each of products that is below its minimum in one of stores. */
function listShortages(stockLevels, products, stores) {
  return stores
    .filter((store) => stockLevels.getSyncedAt(store.id))
    .flatMap((store) =>
      products
        .filter((product) => isLowStock(product, stockLevels.getQuantity(store.id, product.id)))
        .map((product) => ({ product, quantity: stockLevels.getQuantity(store.id, product.id) })),
    );
}

/** Returns those of products that are below their minimum in store. The array changes only with its content. */
export function useLowStockProducts(products, store) {
  const { stockLevels } = useWorkspace();
  return useStore(
    stockLevels.store,
    useShallow(() => listShortages(stockLevels, products, [store]).map(({ product }) => product)),
  );
}

/** Counts a product once for each of stores in which it is below its minimum. */
export function useLowStockCounts(products, stores) {
  const { stockLevels } = useWorkspace();
  return useStore(
    stockLevels.store,
    useShallow(() => {
      const shortages = listShortages(stockLevels, products, stores);
      return { lowCount: shortages.length, soldOutCount: shortages.filter(({ quantity }) => quantity <= 0).length };
    }),
  );
}
