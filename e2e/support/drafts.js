const { expect } = require('@playwright/test');

/** Goes from the Receiving list to the editor of a new draft. */
async function startReceipt(phone, supplier, documentNumber = '') {
  await phone.tap('New receipt');
  await phone.fill('Supplier', supplier);
  await phone.fill('Supplier document number', documentNumber);
  await phone.tap('Start receipt');
  await expect(phone.getControl('Save draft')).toBeVisible();
}

async function scanIntoDraft(phone, ...barcodes) {
  await phone.tap('Scan barcode');
  await phone.scan(...barcodes);
  await phone.tap(/^Done · /);
}

async function typeQuantity(phone, productName, text) {
  await phone.tap(new RegExp(`^Quantity of ${productName}`));
  await phone.fill('Quantity', text);
  await phone.tap('Done');
  await expect(phone.getControl('Quantity', 'textbox')).toHaveCount(0);
}

async function setExpectedQuantity(phone, productName, text) {
  await phone.tap(new RegExp(`^Expected of ${productName}`));
  await phone.fill('Expected quantity', text);
  await phone.tap('Save');
  await expect(phone.getControl('Expected quantity', 'textbox')).toHaveCount(0);
}

function expectQuantity(phone, productName, quantity) {
  return expect(phone.getControl(`Quantity of ${productName}: ${quantity}`)).toBeVisible();
}

module.exports = { expectQuantity, scanIntoDraft, setExpectedQuantity, startReceipt, typeQuantity };
