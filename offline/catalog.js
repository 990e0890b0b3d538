import { createPhotoCache } from './photoCache';
import { createSyncedTable } from './syncedTable';
import { collectCategories } from '../utils/categories';
import { createProductIndex } from '../utils/productIndex';
import { createSearchIndex } from '../utils/searchIndex';

/** The organization's products, searchable on the phone. */
export function createCatalog({ api, files, filePrefix, reportError }) {
  let productIndex = createProductIndex([]);
  // Built by the first search, because sorting every name would delay start-up and the first scan.
  let searchIndex = null;
  // Values computed from all products, which are valid until the next change.
  let cache = {};
  const listProducts = () => (cache.products ??= [...table.rowsById.values()]);
  const photoCache = createPhotoCache({ api, files, filePrefix, listProducts });

  function handleChanges(changes) {
    cache = {};
    if (changes) {
      productIndex.update(changes);
      searchIndex?.update(changes);
      photoCache.removeReplaced(changes).catch(reportError);
    } else {
      productIndex = createProductIndex(listProducts());
      searchIndex = null;
    }
  }

  const table = createSyncedTable({
    fileName: `${filePrefix}catalog.jsonl`,
    files,
    fetchPage: (cursor) => api.listProducts({ cursor }),
    getId: (product) => product.id,
    onChange: handleChanges,
    reportError,
  });
  const getSearchIndex = () => (searchIndex ??= createSearchIndex(listProducts()));

  function listProductsWithoutBarcode() {
    cache.productsWithoutBarcode ??= createSearchIndex(
      listProducts().filter((product) => product.barcodes.length === 0),
    ).search('');
    return cache.productsWithoutBarcode;
  }

  return {
    store: table.store,
    load: table.load,
    async sync() {
      await table.sync();
      photoCache.prefetch().catch(reportError);
    },
    stop: photoCache.stop,
    /** Returns all products, in no particular order. */
    listProducts,
    /** Returns the products that cannot be scanned, by name. */
    listProductsWithoutBarcode,
    listCategories: () => (cache.categories ??= collectCategories(listProducts())),
    hasTaxRates: () => (cache.hasTaxRates ??= listProducts().some((product) => product.taxRate > 0)),
    loadPhoto: photoCache.load,
    countProducts: () => table.rowsById.size,
    getProduct: (id) => table.rowsById.get(id),
    findByBarcode: (barcode) => productIndex.findByBarcode(barcode),
    findBySku: (sku) => productIndex.findBySku(sku),
    search: (query) => getSearchIndex().search(query),
  };
}
