const { SEED, test } = require('../support/fixtures');
const { createPhoneNumber } = require('../support/shop');
const { signInInSpanish } = require('../support/spanish');

test.use({ isSeeded: true, locale: 'es-ES' });

const MORE_ENTRIES_BY_NAME = {
  analytics: 'Informes',
  sales: 'Ventas',
  shifts: 'Turnos',
  export: 'Exportar',
  stock: 'Stock',
  receipts: 'Recepción',
  counts: 'Conteos',
  transfer: 'Traspasar stock',
  reorder: 'Reposición',
  import: 'Importar lista',
  team: 'Equipo',
  stores: 'Tiendas',
  register: 'Impuestos y caja',
  sync: 'Sincronización',
};

const tapFirst = (phone, name) => phone.getControl(name).first().click();

async function signInAsOwner(phone) {
  await signInInSpanish(phone, SEED.ownerPhone);
  await phone.expectNoText('–');
}

test('welcome, the sample store and settings', async ({ phone }) => {
  await phone.expectText('Acceso de cajeros');
  await phone.saveScreenshot('spanish-welcome');
  await signInInSpanish(phone, createPhoneNumber());
  await phone.saveScreenshot('spanish-sample-home');
  await phone.tap('Productos', 'tab');
  await phone.saveScreenshot('spanish-sample-products');
  await phone.tap('Más', 'tab');
  await phone.tap('Ajustes');
  await phone.saveScreenshot('spanish-settings');
  await phone.tap(/^Idioma/);
  await phone.saveScreenshot('spanish-language');
});

test('the entries of More', async ({ phone }) => {
  await signInAsOwner(phone);
  await phone.saveScreenshot('spanish-home');
  await phone.tap('Más', 'tab');
  for (const [name, entry] of Object.entries(MORE_ENTRIES_BY_NAME)) {
    await phone.tap(entry);
    await phone.saveScreenshot(`spanish-${name}`);
    await phone.tap('Atrás');
  }
});

test('products and orders', async ({ phone }) => {
  await signInAsOwner(phone);
  await phone.tap('Productos', 'tab');
  await tapFirst(phone, /\d,\d\d\s€/);
  await phone.saveScreenshot('spanish-product');
  await tapFirst(phone, /^Editar/);
  await phone.saveScreenshot('spanish-product-editor');
  await phone.tap('Atrás');
  await phone.tap('Atrás');
  await phone.tap(/^Pedidos/, 'tab');
  await phone.saveScreenshot('spanish-orders');
  await tapFirst(phone, /#\d/);
  await phone.saveScreenshot('spanish-order');
});

test('a receipt draft', async ({ phone }) => {
  await signInAsOwner(phone);
  await phone.tap('Más', 'tab');
  await phone.tap('Recepción');
  await tapFirst(phone, /Borrador/);
  await phone.saveScreenshot('spanish-receipt-editor');
});

test('checkout', async ({ phone, server }) => {
  const products = await server.query(
    "SELECT barcodes FROM products WHERE active AND unit = 'pcs' AND barcodes <> '[]' ORDER BY name LIMIT 3",
  );
  await signInAsOwner(phone);
  await phone.tap('Vender');
  await phone.tap('Escanear código');
  await phone.scan(...products.map(({ barcodes }) => barcodes[0]));
  await phone.tap(/^Listo/);
  await phone.setOffline(true);
  await phone.saveScreenshot('spanish-checkout');
  await phone.tap(/^Cobrar/);
  await phone.tapKeys('2000');
  await phone.saveScreenshot('spanish-payment');
  await phone.tap('Finalizar venta');
  await phone.saveScreenshot('spanish-sale-summary');
});
