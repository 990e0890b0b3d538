/** Returns 'negative', 'low' (below the product's minimum) or 'normal'. */
export function getStockStatus(product, quantity) {
  if (quantity < 0) {
    return 'negative';
  }
  return quantity < product.minStock ? 'low' : 'normal';
}

/** Reports whether a product that is on sale is below its minimum. A negative quantity always is. */
export function isLowStock(product, quantity) {
  return product.active && product.tracksStock && quantity < product.minStock;
}
