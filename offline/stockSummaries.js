import { shallow } from 'zustand/shallow';

import { createStockSelector } from './stockSelector';
import { listShortages, sumStockValue } from '../utils/stock';

const SHORTAGES = {
  scan: (...scanArguments) => new Map(listShortages(...scanArguments).map((shortage) => [shortage.product, shortage])),

  update(shortagesByProduct, before, after) {
    // Most changes start or end no shortage, and then nothing needs to render.
    if (before.size === after.size && [...before].every(([product, old]) => shallow(old, after.get(product)))) {
      return shortagesByProduct;
    }
    const updatedShortages = new Map(shortagesByProduct);
    before.forEach((_, product) => updatedShortages.delete(product));
    after.forEach((shortage, product) => updatedShortages.set(product, shortage));
    return updatedShortages;
  },
};

const STOCK_VALUE = { scan: sumStockValue, update: (value, before, after) => value - before + after };

/**
 * Figures over the whole catalog for one store, shared by all screens. Each is scanned
 * on its first use, and from then on follows the changes of the catalog and of the levels.
 */
export function createStockSummaries({ catalog, stockLevels }) {
  function createGetter({ scan, update }) {
    const selectorsByStoreId = new Map();
    return function getSummary(storeId) {
      if (!selectorsByStoreId.has(storeId)) {
        const { listProducts } = catalog;
        const selector = createStockSelector({ catalog, stockLevels, storeIds: [storeId], listProducts, scan, update });
        // A selector that misses a page has to scan everything again.
        catalog.store.subscribe(selector);
        stockLevels.store.subscribe(selector);
        selectorsByStoreId.set(storeId, selector);
      }
      return selectorsByStoreId.get(storeId)();
    };
  }

  return {
    /** Returns a Map from each product with a shortage to its entry of listShortages. */
    getShortages: createGetter(SHORTAGES),
    /** Returns the result of sumStockValue. */
    getValue: createGetter(STOCK_VALUE),
  };
}
