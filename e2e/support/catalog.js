const path = require('node:path');

const CATALOG_FILE = path.join(__dirname, '..', 'fixtures', 'catalog.csv');
const PHOTO_FILE = path.join(__dirname, '..', '..', 'assets', 'icon.png');

const createCsvFile = (content, name = 'products.csv') => ({
  name,
  mimeType: 'text/csv',
  buffer: Buffer.from(content),
});

/** Taps the control that opens a picker, and picks file: a path or `{ name, mimeType, buffer }`. */
async function pickFile(phone, controlName, file) {
  const [chooser] = await Promise.all([phone.page.waitForEvent('filechooser'), phone.tap(controlName)]);
  await chooser.setFiles(file);
}

/** Assigns the price column of CATALOG_FILE, whose header is not recognized. */
async function assignPriceColumn(phone) {
  await phone.tap(/^Columns not imported/);
  await phone.tap(/^Shelf tag/);
  await phone.tap('Sale price', 'radio');
}

/** Adds PHOTO_FILE in the open product editor. */
async function pickPhoto(phone) {
  await phone.tap('Add photo');
  await pickFile(phone, 'Choose from library', PHOTO_FILE);
  await phone.getControl('Change photo').waitFor();
}

module.exports = { assignPriceColumn, CATALOG_FILE, createCsvFile, pickFile, pickPhoto };
