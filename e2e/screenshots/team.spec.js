const { randomUUID } = require('node:crypto');

const { changeCashier, enterStoreCode, signInAsCashier, submitPin } = require('../support/cashier');
const { test } = require('../support/fixtures');
const { createShop } = require('../support/shop');
const { addMember, inviteMember } = require('../support/team');

const LONG_NAME = 'Wholesale and International Delicatessen Department of the Northern Harbour Market';

const addStore = (shop, name) =>
  shop.request('PUT', `/stores/${randomUUID()}`, { name, city: 'Hamburg', timeZone: 'UTC', shiftsEnabled: true });

test('cashier sign-in', async ({ phone, shop }) => {
  await phone.tap('Cashier sign-in');
  await phone.expectText('Which store is this?');
  await phone.saveScreenshot('team-cashier-code');
  await enterStoreCode(phone, shop.store.code);
  await phone.tapKeys('000');
  await phone.saveScreenshot('team-cashier-pin');
  await submitPin(phone, '0');
  await phone.expectText(/4 attempts left/);
  await phone.saveScreenshot('team-cashier-wrong');
  for (const message of [/3 attempts/, /2 attempts/, /1 attempt/, /Try again in/]) {
    await submitPin(phone, '0000');
    await phone.expectText(message);
  }
  await phone.saveScreenshot('team-cashier-locked');
});

test('PIN confirmation after an outage', async ({ phone, shop }) => {
  await shop.addCashier('4821', 'Early cashier');
  await shop.addCashier('9053', 'Late cashier');
  await signInAsCashier(phone, shop.store.code, '4821');
  await changeCashier(phone, '9053');
  await phone.expectText('Main Street · Late cashier');
  await phone.setOffline(true);
  await changeCashier(phone, '4821');
  await phone.expectText('Main Street · Early cashier');
  await phone.restart();
  await phone.setOffline(false);
  await phone.expectText('Enter your PIN');
  await phone.saveScreenshot('team-cashier-confirmation');
});

test('team', async ({ phone, server, shop }) => {
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore('Team');
  await phone.saveScreenshot('team-list-empty');
  await addStore(shop, 'Harbour');
  await addMember(server, shop, { displayName: 'Deputy manager' });
  await inviteMember(shop, { role: 'stock_clerk', displayName: LONG_NAME });
  await shop.addCashier('4821', 'Early cashier');
  const lateCashier = await shop.addCashier('9053', 'Late cashier');
  await shop.request('PATCH', `/memberships/${lateCashier.id}`, { active: false });
  await phone.expectText('Inactive');
  await phone.saveScreenshot('team-list');
  await phone.tap('Add person');
  await phone.saveScreenshot('team-list-roles');
  await phone.tap(/^Cashier/);
  await phone.saveScreenshot('team-member-new-cashier');
  await phone.tap('Back');
  await phone.tap('Add person');
  await phone.tap(/^Manager/);
  await phone.tap('Send invitation');
  await phone.saveScreenshot('team-member-invite');
  await phone.tap('Back');
  await phone.tap(/^Late cashier/);
  await phone.expectNoText('Check the marked fields');
  await phone.saveScreenshot('team-member-inactive');
  await phone.tap('Back');
  await phone.tap(/^Deputy/);
  await phone.saveScreenshot('team-member-manager');
  await phone.tap('Transfer ownership');
  await phone.saveScreenshot('team-member-transfer');
});

test('stores and phones', async ({ phone, shop }) => {
  const longStore = await addStore(shop, LONG_NAME);
  const reportStatus = (status) => shop.request('PUT', `/devices/${randomUUID()}`, status);
  await reportStatus({ name: 'Pixel 8', storeId: shop.store.id, pendingCount: 0, failedCount: 0 });
  await reportStatus({ name: 'iPhone 13', storeId: longStore.id, pendingCount: 12, failedCount: 1 });
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore('Stores');
  await phone.saveScreenshot('team-stores');
  await phone.tap(/^Currency/);
  await phone.saveScreenshot('team-stores-currency');
  await phone.restart();
  await phone.openFromMore('Stores');
  await phone.tap('Replace the code of Main Street');
  await phone.saveScreenshot('team-stores-replace-code');
  await phone.tap('Cancel');
  await phone.tap(/^Main Street/);
  await phone.saveScreenshot('team-stores-editor');
  await phone.tap('Back');
  await phone.tap('Back');
  await phone.tap('Phones');
  await phone.saveScreenshot('team-phones');
  await phone.tap('Back');
  await phone.setOffline(true);
  await phone.tap('Team');
  await phone.saveScreenshot('team-list-offline');
});

test('invitation, settings and deletion', async ({ phone, server, shop }) => {
  await inviteMember(await createShop(server, { businessName: LONG_NAME }), { phoneNumber: shop.ownerPhone });
  await phone.signIn(shop.ownerPhone);
  await phone.getControl('Accept').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('team-invitation');
  await phone.tap('Accept');
  await phone.expectText(/^Welcome to/);
  await phone.expectNoText(/^Welcome to/);
  await phone.openFromMore('Settings');
  await phone.saveScreenshot('team-settings');
  await phone.tap(/^Test Market/, 'radio');
  await phone.expectText(/^You are now working/);
  await phone.expectNoText(/^You are now working/);
  await phone.openFromMore('Settings');
  await phone.tap('Delete account');
  await phone.saveScreenshot('team-settings-deletion');
  await phone.tap(/^Transfer ownership/);
  await phone.saveScreenshot('team-settings-no-successor');
});
