const { randomUUID } = require('node:crypto');

const { addDays, toLocalDate } = require('../../utils/dates');
const { sumBy } = require('../../utils/decimal');
const { priceLine } = require('../../utils/pricing');

/** Returns the store's day that is dayOffset days from today. */
function getDate(shop, dayOffset = 0) {
  return addDays(toLocalDate(Date.now(), shop.store.timeZone), dayOffset);
}

/** Stores a card sale of `{ product, qty, discount?, taxRate? }` items through the API. */
function sell(shop, items, overrides) {
  const lines = items.map(({ product, ...line }) => ({ productId: product.id, price: product.salePrice, ...line }));
  return shop.request('POST', '/sales', {
    id: randomUUID(),
    storeId: shop.store.id,
    lines,
    total: sumBy(lines, (line) => priceLine(line, true).total),
    taxIncluded: true,
    method: 'card',
    createdAt: new Date().toISOString(),
    ...overrides,
  });
}

module.exports = { getDate, sell };
