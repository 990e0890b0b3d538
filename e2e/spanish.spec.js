const { expect, test } = require('./support/fixtures');
const { signInInSpanish } = require('./support/spanish');

test.use({ locale: 'es-ES' });

test('a Spanish phone sells a weight typed with a decimal comma', async ({ phone, shop }) => {
  const product = await shop.addProduct({ name: 'Manzanas', salePrice: 240, unit: 'kg' });
  await signInInSpanish(phone, shop.ownerPhone);
  await phone.expectText('Haz tu primera venta');
  await phone.tap('Vender');
  await phone.tap('Catálogo');
  await phone.tap(/Manzanas/);
  await phone.fill('Peso en kg', '1,5');
  await phone.tap('Listo');

  await phone.tap(/^Cobrar 3,60\s€$/);
  await phone.tap('Finalizar venta');

  await phone.expectText('Venta completada');
  await expect.poll(() => shop.getQuantity(product)).toBe(-1.5);
  expect((await shop.getAnalyticsOfToday()).turnover).toBe(360);
});
