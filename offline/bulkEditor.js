// The limit of the API's ProductSelection and ProductBulkUpdate schemas.
const MAX_IDS_PER_REQUEST = 5000;

async function sendInBatches(productIds, sendBatch) {
  for (let start = 0; start < productIds.length; start += MAX_IDS_PER_REQUEST) {
    await sendBatch(productIds.slice(start, start + MAX_IDS_PER_REQUEST));
  }
}

/** Edits any number of products. After a failure, the same call can be made again. */
export function createBulkEditor({ api, catalog }) {
  // For each percentage whose last attempt failed, the price of each product before that attempt.
  const originalPricesByPercentage = new Map();

  const updateProducts = (ids, changes) =>
    sendInBatches(ids, (productIds) => api.updateProducts({ productIds, ...changes }));
  const getPrice = (productId) => catalog.getProduct(productId)?.salePrice;

  /**
   * The request is not idempotent, and a failed attempt may have been stored in whole or in part.
   * A retry therefore omits the products whose price has changed since the first attempt.
   */
  async function changePrices(productIds, percentage) {
    await catalog.sync();
    const originalPrices = originalPricesByPercentage.get(percentage) ?? new Map();
    productIds.filter((id) => !originalPrices.has(id)).forEach((id) => originalPrices.set(id, getPrice(id)));
    originalPricesByPercentage.set(percentage, originalPrices);

    const unchangedIds = productIds.filter((id) => getPrice(id) === originalPrices.get(id));
    await updateProducts(unchangedIds, { salePriceChange: percentage });
    originalPricesByPercentage.delete(percentage);
  }

  return {
    updateProducts,
    changePrices,
    assignInternalBarcodes: (ids) => sendInBatches(ids, (productIds) => api.assignInternalBarcodes({ productIds })),
  };
}
