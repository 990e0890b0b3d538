import { createPhotoCache } from './photoCache';
import { createSyncedTable } from './syncedTable';
import { serializeTask, waitForIdle } from './tasks';
import { collectCategories } from '../utils/categories';
import { createProductIndex } from '../utils/productIndex';
import { createSearchIndex } from '../utils/searchIndex';

// With the step that overruns it, a slice still fits in a frame.
const INDEXING_SLICE_MS = 8;

const hasNoBarcode = (product) => product?.barcodes.length === 0;

/** Returns changes as they apply to the products without a barcode. */
const selectChangesWithoutBarcode = (changes) =>
  changes.map(({ previous, next }) => ({
    previous: hasNoBarcode(previous) ? previous : undefined,
    next: hasNoBarcode(next) ? next : undefined,
  }));

/** The organization's products, searchable on the phone. */
export function createCatalog({ api, files, filePrefix, reportError }) {
  let productIndex = createProductIndex([]);
  let searchIndex = createSearchIndex([]);
  // Checkout starts with these products, and must not wait for searchIndex to sort all the others.
  let noBarcodeIndex = createSearchIndex([]);
  // Values computed from all products, each valid until a change of the field that it depends on.
  let cache = {};
  let isStopped = false;
  const listProducts = () => (cache.products ??= [...table.rowsById.values()]);
  const photoCache = createPhotoCache({ api, files, filePrefix, listProducts });

  const findPendingIndex = () => [noBarcodeIndex, searchIndex].find((index) => index.hasPendingSteps());
  const indexWhileIdle = serializeTask(async () => {
    while (!isStopped && findPendingIndex()) {
      await waitForIdle();
      const endTime = performance.now() + INDEXING_SLICE_MS;
      do {
        findPendingIndex()?.runNextStep();
      } while (findPendingIndex() && performance.now() < endTime);
    }
  });

  function applyChanges(changes) {
    const isUnchanged = (field) => changes.every(({ previous, next }) => previous?.[field] === next?.[field]);
    cache = {
      categories: isUnchanged('category') ? cache.categories : undefined,
      hasTaxRates: isUnchanged('taxRate') ? cache.hasTaxRates : undefined,
      photoPrefetch: isUnchanged('photoId') ? cache.photoPrefetch : undefined,
    };
    productIndex.update(changes);
    searchIndex.update(changes);
    noBarcodeIndex.update(selectChangesWithoutBarcode(changes));
    photoCache.removeReplaced(changes).catch(reportError);
  }

  function rebuildIndexes() {
    cache = {};
    productIndex = createProductIndex(listProducts());
    searchIndex = createSearchIndex(listProducts());
    noBarcodeIndex = createSearchIndex(listProducts().filter(hasNoBarcode));
  }

  function handleChanges(changes) {
    if (changes) {
      applyChanges(changes);
    } else {
      rebuildIndexes();
    }
    indexWhileIdle().catch(reportError);
  }

  // Without the cached promise, the next sync resumes the prefetch.
  function handlePrefetchError(error) {
    cache.photoPrefetch = undefined;
    reportError(error);
  }

  const table = createSyncedTable({
    fileName: `${filePrefix}catalog.jsonl`,
    files,
    fetchPage: (cursor) => api.listProducts({ cursor }),
    getId: (product) => product.id,
    onChange: handleChanges,
    reportError,
  });

  return {
    store: table.store,
    load: table.load,
    async sync() {
      await table.sync();
      cache.photoPrefetch ??= photoCache.prefetch().catch(handlePrefetchError);
    },
    stop() {
      isStopped = true;
      photoCache.stop();
    },
    /** Returns all products, in no particular order. */
    listProducts,
    /** Returns the products that cannot be scanned, by name. options are those of `search`. */
    listProductsWithoutBarcode: (options) => noBarcodeIndex.search('', options),
    listCategories: () => (cache.categories ??= collectCategories(listProducts())),
    hasTaxRates: () => (cache.hasTaxRates ??= listProducts().some((product) => product.taxRate > 0)),
    loadPhoto: photoCache.load,
    countProducts: () => table.rowsById.size,
    getProduct: (id) => table.rowsById.get(id),
    findByBarcode: (barcode) => productIndex.findByBarcode(barcode),
    findBySku: (sku) => productIndex.findBySku(sku),
    search: (query, options) => searchIndex.search(query, options),
  };
}
