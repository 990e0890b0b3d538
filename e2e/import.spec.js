const { Workbook } = require('exceljs');

const { assignPriceColumn, CATALOG_FILE, createCsvFile, pickFile } = require('./support/catalog');
const { expect, test } = require('./support/fixtures');

async function openPreview(phone, shop, file) {
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore(/^Import products/);
  await pickFile(phone, 'Choose a file', file);
}

async function applyImport(phone) {
  await phone.tap('Import');
  await phone.expectText('Import finished');
}

async function listProducts(shop) {
  const { items } = await shop.request('GET', '/products');
  return items.sort((first, second) => first.name.localeCompare(second.name));
}

test('a catalog is imported with a remapped column and a chosen barcode owner', async ({ phone, shop }) => {
  await openPreview(phone, shop, CATALOG_FILE);
  await assignPriceColumn(phone);
  await phone.tap(/1 barcode is on several products/);
  await phone.tap(/5449000000996/);
  await phone.tap(/chilled/, 'radio');
  await phone.tap('Done');

  await applyImport(phone);

  const products = await listProducts(shop);
  expect(products).toMatchObject([
    { name: 'Cola 330 ml', salePrice: 120, barcodes: [] },
    { name: 'Cola 330 ml chilled', salePrice: 150, barcodes: ['5449000000996'] },
    { name: 'Dark chocolate', salePrice: 250, category: 'Sweets' },
  ]);
  expect(await shop.getQuantity(products[0])).toBe(24);
  await phone.tap('Done');
  await phone.tap('Products', 'tab');
  await phone.expectText('Dark chocolate');
});

test('importing a file twice changes nothing', async ({ phone, shop }) => {
  const file = createCsvFile('Name,Price,Stock\nTea,2.50,5\n');
  await openPreview(phone, shop, file);
  await applyImport(phone);

  await pickFile(phone, 'Choose another file', file);

  await phone.expectText(/Your catalog already matches this file/);
  await expect(phone.getControl('Import')).toBeDisabled();
});

test('the preview of a workbook shows a price change without saving it', async ({ phone, shop }) => {
  await shop.addProduct({ name: 'Tea', sku: 'T-1', salePrice: 250 });
  const workbook = new Workbook();
  workbook.addWorksheet('Prices').addRows([
    ['SKU', 'Price'],
    ['T-1', 2.8],
  ]);
  const buffer = Buffer.from(await workbook.xlsx.writeBuffer());
  await openPreview(phone, shop, { name: 'prices.xlsx', mimeType: 'application/octet-stream', buffer });

  await phone.tap(/^Price changes/);

  await phone.expectText('€2.80');
  await phone.expectText('was €2.50');
  expect(await listProducts(shop)).toMatchObject([{ salePrice: 250 }]);
});

test('an ambiguous number is read with the chosen decimal separator', async ({ phone, shop }) => {
  await openPreview(phone, shop, createCsvFile('Name;Price;Unit;Stock\nRice;3;kg;1.250\n'));

  await phone.tap('With a comma: 1,5');
  await applyImport(phone);

  expect(await shop.getQuantity((await listProducts(shop))[0])).toBe(1250);
});

test('stock comes from the chosen store group', async ({ phone, shop }) => {
  await openPreview(phone, shop, createCsvFile('Name,Price,In stock [North],In stock [South]\nTea,2.50,5,9\n'));

  await phone.tap(/^Store to read from the file/);
  await phone.tap('South', 'radio');
  await applyImport(phone);

  expect(await shop.getQuantity((await listProducts(shop))[0])).toBe(9);
});

test('a file in another encoding says how to save it', async ({ phone, shop }) => {
  await openPreview(phone, shop, createCsvFile(Buffer.from('Name,Price\nCafé,2.50\n', 'latin1')));

  await phone.expectText(/save it as “CSV UTF-8” or XLSX/);
});

test('a preview with 50,000 problems renders only the visible ones', async ({ phone, shop }) => {
  const rows = Array.from({ length: 50_000 }, (_, index) => `Product ${index},unknown`);
  await openPreview(phone, shop, createCsvFile(['Name,Price', ...rows].join('\n')));

  await phone.tap(/^Skipped rows/);

  await phone.expectText('Row 2 · Price');
  expect(await phone.getText(/^Row \d+/).count()).toBeLessThan(100);
});
