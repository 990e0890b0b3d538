import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useFocusedStore } from './useFocusedStore';
import { useWorkspace } from './useWorkspace';

/** Returns the product, or undefined. It renders again only when that product changes. */
export function useProduct(productId) {
  const { catalog } = useWorkspace();
  return useStore(catalog.store, () => catalog.getProduct(productId));
}

/** Returns the products with productIds, without the deleted ones. Keep productIds stable. */
export function useProducts(productIds) {
  const { catalog } = useWorkspace();
  const revision = useStore(catalog.store, (state) => state.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the catalog changes in place, and revision says when
  return useMemo(() => productIds.map(catalog.getProduct).filter(Boolean), [catalog, productIds, revision]);
}

/**
 * Returns the products that match query, by name. An empty query matches all, and null matches none.
 * `filter` and `limit` are those of utils/searchIndex.js. Keep filter stable.
 */
export function useProductSearch(query, { filter, limit } = {}) {
  const { catalog } = useWorkspace();
  const revision = useFocusedStore(catalog.store, (state) => state.revision);
  return useMemo(
    () => (query === null ? [] : catalog.search(query, { filter, limit })),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the catalog changes in place, and revision says when
    [catalog, filter, limit, query, revision],
  );
}

/** Returns the distinct category names of all products, sorted. */
export function useCategories() {
  const { catalog } = useWorkspace();
  return useStore(catalog.store, catalog.listCategories);
}

/** Reports whether the organization or any product has a tax rate. Until then, tax is invisible. */
export function useHasTax() {
  const { catalog } = useWorkspace();
  const { defaultTaxRate } = useAccount().organization;
  return useStore(catalog.store, () => defaultTaxRate > 0 || catalog.hasTaxRates());
}

/** Returns the local URI of a photo, or undefined until it is on the phone. */
export function usePhotoUri(photoId) {
  const { catalog } = useWorkspace();
  // A photoId never changes its content.
  return useQuery({ queryKey: ['photo', photoId], queryFn: () => catalog.loadPhoto(photoId), staleTime: Infinity })
    .data;
}

/** `isLoading` and `error` concern only the first download; after it the catalog works offline. */
export function useCatalogStatus() {
  const { catalog } = useWorkspace();
  const isDownloaded = useStore(catalog.store, (state) => state.syncedAt !== null);
  const error = useStore(catalog.store, (state) => (state.syncedAt === null ? state.syncError : null));
  const productCount = useStore(catalog.store, catalog.countProducts);
  return { isLoading: !isDownloaded && !error, error, productCount };
}

/** Returns a function that downloads catalog and stock changes now. It rejects when that fails. */
export function useRefreshCatalog() {
  const { catalog, listStockStoreIds, stockLevels } = useWorkspace();
  return () => Promise.all([catalog.sync(), ...listStockStoreIds().map(stockLevels.sync)]);
}

/** Returns a function that finds the product with a whole barcode, without a request. */
export function useFindByBarcode() {
  return useWorkspace().catalog.findByBarcode;
}
