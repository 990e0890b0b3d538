const { randomUUID } = require('node:crypto');

/** Places a pickup order for qty of product through the API, and moves it through statuses. */
async function placeOrder(shop, product, { qty = 2, statuses = [], ...fields } = {}) {
  const order = await shop.request('POST', '/orders', {
    id: randomUUID(),
    storeId: shop.store.id,
    customerName: 'Café Lumen',
    isPickup: true,
    lines: [{ productId: product.id, qty, price: product.salePrice }],
    ...fields,
  });
  for (const status of statuses) {
    await shop.request('POST', `/orders/${order.id}/status`, { status });
  }
  return order;
}

/** Stores a card sale of lines, which have whole quantities and no added tax, through the API. */
function storeCardSale(shop, lines) {
  return shop.request('POST', '/sales', {
    id: randomUUID(),
    storeId: shop.store.id,
    lines,
    total: lines.reduce((total, { qty, price, discount = 0 }) => total + qty * price - discount, 0),
    method: 'card',
    createdAt: new Date().toISOString(),
  });
}

module.exports = { placeOrder, storeCardSale };
