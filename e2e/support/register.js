const { expect } = require('@playwright/test');

function enableShifts(shop) {
  const { id, name, city, timeZone } = shop.store;
  return shop.request('PUT', `/stores/${id}`, { name, city, timeZone, shiftsEnabled: true });
}

/** Turns on shifts, tax that is added to prices, and weight labels with the prefix 21. */
async function setUpRegister(shop, { defaultTaxRate }) {
  await enableShifts(shop);
  await shop.request('PATCH', '/organization', {
    defaultTaxRate,
    taxIncluded: false,
    scaleLabels: [{ prefix: '21', content: 'weight' }],
  });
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

async function payByCard(phone, total) {
  await phone.tap(`Pay ${total}`);
  await phone.tap('Card', 'radio');
  await finishSale(phone, 'Approved, finish sale');
}

/** Pays the amount that cardKeys types by card, and the rest in cash. */
async function payByCardAndCash(phone, total, cardKeys) {
  await phone.tap(`Pay ${total}`);
  await phone.tap('Split', 'radio');
  await phone.tapKeys(cardKeys);
  await phone.tap('Approved, take the cash');
  await finishSale(phone);
}

async function discountCart(phone, percentage) {
  await phone.tap('Discount on the cart');
  await phone.fill('Percent off', percentage);
  await phone.tap('Apply discount');
}

/** Goes from the register to the Shift screen, and stays there. */
async function takeCashOut(phone, amount) {
  await openCheckoutMenuEntry(phone, 'Shift');
  await phone.tap('Cash out');
  await phone.fill('Amount', amount);
  await phone.tap('Save');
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

module.exports = {
  closeShift,
  discountCart,
  enableShifts,
  expectFigures,
  finishSale,
  openCheckoutMenuEntry,
  openShift,
  payByCard,
  payByCardAndCash,
  setUpRegister,
  takeCashOut,
  typeScans,
};
