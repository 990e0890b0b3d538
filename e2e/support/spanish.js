const { expect } = require('@playwright/test');

const { resetCodeLimits, waitForCode } = require('./shop');

async function signInInSpanish(phone, phoneNumber) {
  await resetCodeLimits(phone.server, phoneNumber);
  await phone.tap('Entrar o crear cuenta');
  await phone.fill('Teléfono', phoneNumber);
  await phone.tap('Enviar código');
  await phone.fill('Código', await waitForCode(phone.server, phoneNumber));
  await expect(phone.getControl('Inicio', 'tab')).toBeVisible();
}

module.exports = { signInInSpanish };
