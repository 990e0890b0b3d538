/**
 * Returns a function that returns `scan(products, storeIds, getQuantity)` over listProducts() and those of storeIds
 * that are downloaded. After one page of changes it scans only the changed products, before and after the change,
 * and calls `update(result, before, after)`. That returns the new result, or undefined to request a full scan.
 */
export function createStockSelector({ catalog, stockLevels, storeIds, listProducts, scan, update }) {
  const { getQuantity } = stockLevels;
  const listDownloadedStoreIds = () => storeIds.filter(stockLevels.getSyncedAt);
  let cache = null;

  function applyCatalogChanges(changes) {
    const scanProducts = (products) => scan(products.filter(Boolean), listDownloadedStoreIds(), getQuantity);
    const before = scanProducts(changes.map(({ previous }) => previous));
    return update(cache.result, before, scanProducts(changes.map(({ next }) => next)));
  }

  function applyStockChanges(changedStoreId, changes) {
    const changedStoreIds = listDownloadedStoreIds().filter((storeId) => storeId === changedStoreId);
    const previousLevelsById = new Map(changes.map(({ previous, next }) => [(next ?? previous)?.productId, previous]));
    const products = [...previousLevelsById.keys()].map(catalog.getProduct).filter(Boolean);
    const before = scan(products, changedStoreIds, (_, productId) => previousLevelsById.get(productId)?.quantity ?? 0);
    return update(cache.result, before, scan(products, changedStoreIds, getQuantity));
  }

  /** Returns undefined unless exactly one page of known changes has arrived since the cached result. */
  function updateResult(catalogState, stockState) {
    const catalogPageCount = catalogState.revision - cache.catalogRevision;
    const stockPageCount = stockState.revision - cache.stockRevision;
    if (catalogPageCount === 1 && stockPageCount === 0 && catalogState.changes) {
      return applyCatalogChanges(catalogState.changes);
    }
    if (catalogPageCount === 0 && stockPageCount === 1 && !storeIds.includes(stockState.storeId)) {
      return cache.result;
    }
    if (catalogPageCount === 0 && stockPageCount === 1 && stockState.changes) {
      return applyStockChanges(stockState.storeId, stockState.changes);
    }
    return undefined;
  }

  return function selectResult() {
    const catalogState = catalog.store.getState();
    const stockState = stockLevels.store.getState();
    if (cache?.catalogRevision !== catalogState.revision || cache.stockRevision !== stockState.revision) {
      const updatedResult = cache ? updateResult(catalogState, stockState) : undefined;
      cache = {
        catalogRevision: catalogState.revision,
        stockRevision: stockState.revision,
        result: updatedResult ?? scan(listProducts(), listDownloadedStoreIds(), getQuantity),
      };
    }
    return cache.result;
  };
}
