const { expect } = require('@playwright/test');

/** Fills in the store code on the open cashier sign-in, whether or not the phone remembers one. */
async function enterStoreCode(phone, storeCode) {
  const changeButton = phone.getControl('Change store code');
  await expect(changeButton.or(phone.getControl('Store code', 'textbox'))).toBeVisible();
  if (await changeButton.isVisible()) {
    await changeButton.click();
  }
  await phone.fill('Store code', storeCode);
  await phone.tap('Continue');
}

async function submitPin(phone, pin) {
  await phone.tapKeys(pin);
  await phone.tap('Sign in');
}

/** Goes from Welcome to the register. */
async function signInAsCashier(phone, storeCode, pin) {
  await phone.tap('Cashier sign-in');
  await enterStoreCode(phone, storeCode);
  await submitPin(phone, pin);
  await expect(phone.getControl('Checkout', 'heading')).toBeVisible();
}

async function changeCashier(phone, pin) {
  await phone.tap('More actions');
  await phone.tap(/^Change cashier/);
  await submitPin(phone, pin);
}

module.exports = { changeCashier, enterStoreCode, signInAsCashier, submitPin };
