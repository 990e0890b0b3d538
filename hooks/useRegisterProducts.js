import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useAccount } from './useAccount';
import { useWorkspace } from './useWorkspace';
import { isBarcode } from '../utils/barcode';
import { resolveBarcode } from '../utils/scaleLabel';

const MAX_QUICK_PRODUCT_COUNT = 30;
// Not refreshed after each sale, because buttons that change their order get tapped by mistake.
const POPULAR_STALE_TIME_MS = 60 * 60 * 1000;

const isActive = (product) => product?.active;

/** Returns the products that get a one-tap button: those sold often in storeId, then those without a barcode. */
export function useQuickProducts(storeId) {
  const { catalog, popularProducts } = useWorkspace();
  const popularIds = useStore(
    popularProducts.store,
    useShallow((state) => state.productIdsByStoreId[storeId]),
  );
  useQuery({
    queryKey: ['catalog', 'popular', storeId],
    queryFn: () => popularProducts.sync(storeId),
    staleTime: POPULAR_STALE_TIME_MS,
    // The list arrives through the store, so the request's progress need not render the buttons.
    notifyOnChangeProps: [],
  });

  return useStore(
    catalog.store,
    useShallow(() => {
      const popular = (popularIds ?? []).map(catalog.getProduct);
      const withoutBarcode = catalog.listProductsWithoutBarcode({ filter: isActive, limit: MAX_QUICK_PRODUCT_COUNT });
      return [...new Set([...popular.filter(isActive), ...withoutBarcode])].slice(0, MAX_QUICK_PRODUCT_COUNT);
    }),
  );
}

/** Returns the lookups of scanned and typed codes. They need no request. */
export function useCodeLookup() {
  const { catalog } = useWorkspace();
  const { scaleLabels } = useAccount().organization;
  const resolveCode = (barcode) => resolveBarcode(barcode, catalog, scaleLabels);
  return {
    resolveCode,
    /** Reports whether text from the search box is a whole code, known or not, and not a search. */
    isWholeCode: (text) =>
      isBarcode(text) &&
      (Boolean(resolveCode(text)) || (/^\S*\d\S*$/.test(text) && catalog.search(text, { limit: 1 }).length === 0)),
  };
}
