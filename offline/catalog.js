import { createPhotoCache } from './photoCache';
import { createSyncedTable } from './syncedTable';
import { collectCategories } from '../utils/categories';
import { createProductIndex } from '../utils/productIndex';

// Above this many changes, building the index again is faster than updating it row by row.
const MAX_INCREMENTAL_CHANGES = 20;

/** The organization's products, searchable on the phone. */
export function createCatalog({ api, files, filePrefix, reportError }) {
  let index = null;
  let categories = null;
  let hasTaxRates = null;
  const listProducts = () => [...table.rowsById.values()];
  const photoCache = createPhotoCache({ api, files, filePrefix, listProducts });

  function updateIndex(changes) {
    if (!index || !changes || changes.length > MAX_INCREMENTAL_CHANGES) {
      index = null;
      return;
    }
    for (const { previous, next } of changes) {
      if (previous) {
        index.remove(previous);
      }
      if (next) {
        index.add(next);
      }
    }
  }

  const table = createSyncedTable({
    fileName: `${filePrefix}catalog.jsonl`,
    files,
    fetchPage: (cursor) => api.listProducts({ cursor }),
    getId: (product) => product.id,
    onChange(changes) {
      categories = null;
      hasTaxRates = null;
      updateIndex(changes);
      photoCache.removeReplaced(changes ?? []).catch(reportError);
    },
    reportError,
  });
  const getIndex = () => (index ??= createProductIndex(listProducts()));

  return {
    store: table.store,
    load: table.load,
    async sync() {
      await table.sync();
      photoCache.prefetch().catch(reportError);
    },
    stop: photoCache.stop,
    listProducts,
    listCategories: () => (categories ??= collectCategories(listProducts())),
    hasTaxRates: () => (hasTaxRates ??= listProducts().some((product) => product.taxRate > 0)),
    loadPhoto: photoCache.load,
    countProducts: () => table.rowsById.size,
    getProduct: (id) => table.rowsById.get(id),
    findByBarcode: (barcode) => getIndex().findByBarcode(barcode),
    search: (query) => getIndex().search(query),
  };
}
