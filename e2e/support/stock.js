const { randomUUID } = require('node:crypto');

function addStore(shop, name) {
  return shop.request('PUT', `/stores/${randomUUID()}`, { name, city: 'Berlin', timeZone: 'Europe/Berlin' });
}

function addStock(shop, product, qtyDelta, storeId = shop.store.id) {
  const adjustment = { id: randomUUID(), storeId, productId: product.id, qtyDelta, reason: 'correction' };
  return shop.request('POST', '/stock-adjustments', adjustment);
}

module.exports = { addStock, addStore };
