const { expect, test } = require('./support/fixtures');
const { buildSaleItem, fillOutbox, muteCrashReports } = require('./support/outbox');

test('the owner discards a refused sale, and the server keeps its payload', async ({ phone, server, shop }) => {
  const product = await shop.addProduct({ name: 'Highlighter', salePrice: 250 });
  const refusedItem = buildSaleItem(shop, product, { total: 1 });
  await phone.signIn(shop.ownerPhone);
  await fillOutbox(phone, shop, [refusedItem, buildSaleItem(shop, product)]);
  await phone.tap(/1 sale could not be synced/);
  await phone.tap(/The total does not match the items/);

  await phone.tap('Discard');
  await phone.tap('Discard for good');

  await phone.expectText('All synced');
  const [discarded] = await server.query('SELECT payload, reason FROM discarded_sales WHERE id = $1', [refusedItem.id]);
  expect([JSON.parse(discarded.payload).data.payload, discarded.reason]).toEqual([
    refusedItem.payload,
    'total_mismatch',
  ]);
  expect(await shop.getQuantity(product)).toBe(-1);
});

test('the server learns how many records have failed on the phone', async ({ phone, shop }) => {
  await phone.signIn(shop.ownerPhone);
  await muteCrashReports(phone);

  await fillOutbox(phone, shop, [], ['{"formatVer']);

  await expect
    .poll(async () => (await shop.request('GET', '/devices')).items)
    .toMatchObject([{ storeId: shop.store.id, pendingCount: 0, failedCount: 1 }]);
});
