const { randomUUID } = require('node:crypto');

/** Returns an outbox item with a card sale of product in shop. */
function buildSaleItem(shop, product, payloadOverrides) {
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  const lines = [{ productId: product.id, qty: 1, price: product.salePrice }];
  const payload = { id, storeId: shop.store.id, lines, total: product.salePrice, method: 'card', createdAt };
  return { id, type: 'sale', storeId: shop.store.id, payload: { ...payload, ...payloadOverrides }, createdAt };
}

/** Stores items and damagedTexts in the phone's outbox, and restarts the app. No screen can make such records. */
async function fillOutbox(phone, shop, items, damagedTexts = []) {
  const { organization } = await shop.request('GET', '/me');
  const getKey = (id) => `outbox/${organization.id}/${id}`;
  const encodeItem = (item, sequence) => JSON.stringify({ formatVersion: 1, data: { ...item, sequence } });
  const pairs = [
    ...items.map((item, index) => [getKey(item.id), encodeItem(item, index)]),
    ...damagedTexts.map((text) => [getKey(randomUUID()), text]),
  ];
  await phone.page.evaluate((entries) => entries.forEach(([key, text]) => localStorage.setItem(key, text)), pairs);
  await phone.restart();
}

/** For a test that causes a crash report on purpose, which would otherwise fail it. It applies after a restart. */
function muteCrashReports(phone) {
  return phone.page.addInitScript(() => {
    console.error = () => {};
  });
}

module.exports = { buildSaleItem, fillOutbox, muteCrashReports };
