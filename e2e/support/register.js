const { expect } = require('@playwright/test');

function enableShifts(shop) {
  const { id, name, city, timeZone } = shop.store;
  return shop.request('PUT', `/stores/${id}`, { name, city, timeZone, shiftsEnabled: true });
}

async function openShift(phone, openingCash) {
  await phone.tap(/^No shift is open/);
  await phone.fill('Opening cash', openingCash);
  await phone.tap('Start shift');
  await phone.expectText('Shift opened');
}

async function openCheckoutMenuEntry(phone, name) {
  await phone.tap('More actions');
  await phone.tap(name);
}

/** Types each barcode and Enter, as a Bluetooth scanner does. */
async function typeScans({ page }, ...barcodes) {
  await expect(page.getByTestId('keyboard-scan-input')).toBeFocused();
  await page.keyboard.type(barcodes.map((barcode) => `${barcode}\n`).join(''));
}

async function finishSale(phone, buttonLabel = 'Finish sale') {
  await phone.tap(buttonLabel);
  await phone.tap('New sale');
}

async function closeShift(phone, countedCash) {
  await phone.tap('Count cash and close');
  await phone.fill('Counted cash', countedCash);
  await phone.tap('Close shift');
  await phone.expectText('Last shift');
}

async function expectFigures(phone, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await expect(phone.getText(label).last().locator('..')).toHaveText(label + value);
  }
}

module.exports = { closeShift, enableShifts, expectFigures, finishSale, openCheckoutMenuEntry, openShift, typeScans };
