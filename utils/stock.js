import { multiplyPrice } from './pricing';

/** Reports whether a product that is on sale is below its minimum. A negative quantity always is. */
function isLowStock(product, quantity) {
  return product.active && product.tracksStock && quantity < product.minStock;
}

/** Returns 'negative', 'low' (see isLowStock) or 'normal'. */
export function getStockStatus(product, quantity) {
  if (quantity < 0) {
    return 'negative';
  }
  return isLowStock(product, quantity) ? 'low' : 'normal';
}

/**
 * Returns `{ product, storeId, isLow, isNegative, isSoldOut }` for each pair of a product and a store
 * whose quantity is low or negative, in the order of products.
 */
export function listShortages(products, storeIds, getQuantity) {
  const shortages = [];
  for (const product of products) {
    for (const storeId of storeIds) {
      const quantity = getQuantity(storeId, product.id);
      const isLow = isLowStock(product, quantity);
      const isNegative = product.tracksStock && quantity < 0;
      if (isLow || isNegative) {
        shortages.push({ product, storeId, isLow, isNegative, isSoldOut: quantity <= 0 });
      }
    }
  }
  return shortages;
}

/** Merges one Map from product to shortage for each store into a Map from product to its shortages. */
export function groupShortagesByProduct(storeShortages) {
  const shortagesByProduct = new Map();
  for (const shortages of storeShortages) {
    shortages.forEach((shortage, product) => {
      shortagesByProduct.set(product, shortagesByProduct.get(product)?.concat(shortage) ?? [shortage]);
    });
  }
  return shortagesByProduct;
}

/** Returns the value of the stock at purchase prices, in minor units. A negative quantity counts as 0. */
export function sumStockValue(products, storeIds, getQuantity) {
  let value = 0;
  for (const { id, purchasePrice, tracksStock } of products) {
    for (const storeId of storeIds) {
      const quantity = tracksStock ? Math.max(getQuantity(storeId, id), 0) : 0;
      // multiplyPrice uses BigInt, which is too slow for every row of a large catalog.
      value += Number.isInteger(quantity) ? quantity * purchasePrice : multiplyPrice(quantity, purchasePrice);
    }
  }
  return value;
}

/** Returns the signed change of an adjustment. Only a correction can add stock. */
export function getAdjustmentDelta({ reason, direction, qty }) {
  return reason === 'correction' && direction === 'add' ? qty : -qty;
}

/** Groups reorder items into `{ supplier, items }`, keeping their order. The group without a supplier is last. */
export function groupBySupplier(items) {
  const groupsBySupplier = new Map();
  for (const item of items) {
    if (!groupsBySupplier.has(item.supplier)) {
      groupsBySupplier.set(item.supplier, { supplier: item.supplier, items: [] });
    }
    groupsBySupplier.get(item.supplier).items.push(item);
  }
  const groups = [...groupsBySupplier.values()];
  return [...groups.filter(({ supplier }) => supplier !== ''), ...groups.filter(({ supplier }) => supplier === '')];
}
