const { assignPriceColumn, CATALOG_FILE, createCsvFile, pickFile } = require('../support/catalog');
const { test } = require('../support/fixtures');

const LONG_NAME = 'Hand-harvested extra virgin olive oil from the southern slopes, gift box, 750 ml';

test.beforeEach(async ({ phone, shop }) => {
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore(/^Import products/);
});

async function saveSheetScreenshot(phone, controlName, name) {
  await phone.tap(controlName);
  await phone.saveScreenshot(name);
  await phone.tap('Done');
}

test('import', async ({ phone, shop }) => {
  await shop.addProduct({ name: 'Dark chocolate', sku: 'S-100', salePrice: 220, purchasePrice: 100 });
  await phone.saveScreenshot('import-intro');
  await pickFile(phone, 'Choose a file', CATALOG_FILE);
  await assignPriceColumn(phone);
  await phone.getControl(/^New products/).waitFor();
  await phone.getText('catalog.csv').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('import-preview');
  await saveSheetScreenshot(phone, /^Price changes/, 'import-price-changes');
  await saveSheetScreenshot(phone, /^Skipped rows/, 'import-problems');
  await phone.tap(/barcode is on several products/);
  await phone.tap(/5449000000996/);
  await phone.saveScreenshot('import-barcode-owner');
  await phone.tap(/chilled/, 'radio');
  await phone.saveScreenshot('import-barcodes');
  await phone.tap('Done');
  await phone.getControl(/^Stock/).scrollIntoViewIfNeeded();
  await phone.saveScreenshot('import-columns');
  await phone.tap(/^Stock/);
  await phone.saveScreenshot('import-column-field');
  await phone.tap('Do not import', 'radio');
  await phone.tap('Import');
  await phone.expectText('Import finished');
  await phone.saveScreenshot('import-result');
});

test('import states', async ({ phone, shop }) => {
  await shop.addProduct({ name: LONG_NAME, sku: 'O-1', salePrice: 123456789 });
  await pickFile(phone, 'Choose a file', createCsvFile('Name,Price\n'));
  await phone.expectText('This file cannot be imported');
  await phone.saveScreenshot('import-file-error');
  await pickFile(phone, 'Change', createCsvFile('Foo,Bar\nTea,2\n'));
  await phone.expectText(/No column with names/);
  await phone.saveScreenshot('import-missing-column');
  await pickFile(
    phone,
    'Change',
    createCsvFile('SKU;Price;In stock [North];In stock [South]\nO-1;9876543;1.250;2\n', `${LONG_NAME}.csv`),
  );
  await phone.expectText('Point or comma?');
  await phone.saveScreenshot('import-decimals');
  await phone.tap('With a comma: 1,5');
  await phone.getControl(/^Price changes/).waitFor();
  await phone.saveScreenshot('import-settings');
  await saveSheetScreenshot(phone, /^Price changes/, 'import-long');
  await phone.setOffline(true);
  await pickFile(phone, 'Change', CATALOG_FILE);
  await phone.expectText('Needs connection');
  await phone.saveScreenshot('import-offline');
});
