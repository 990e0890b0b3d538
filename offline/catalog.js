import { createSyncedTable } from './syncedTable';
import { collectCategories } from '../utils/categories';
import { createProductIndex } from '../utils/productIndex';

// Above this many changes, building the index again is faster than updating it row by row.
const MAX_INCREMENTAL_CHANGES = 20;

/** The organization's products, searchable on the phone. */
export function createCatalog({ api, files, filePrefix, reportError }) {
  let index = null;
  let categories = null;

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
      updateIndex(changes);
    },
    reportError,
  });
  const listProducts = () => [...table.rowsById.values()];
  const getIndex = () => (index ??= createProductIndex(listProducts()));

  return {
    store: table.store,
    load: table.load,
    sync: table.sync,
    listProducts,
    listCategories: () => (categories ??= collectCategories(listProducts())),
    countProducts: () => table.rowsById.size,
    getProduct: (id) => table.rowsById.get(id),
    findByBarcode: (barcode) => getIndex().findByBarcode(barcode),
    search: (query) => getIndex().search(query),
  };
}
