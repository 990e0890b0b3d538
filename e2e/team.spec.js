const { randomUUID } = require('node:crypto');

const { signInAsCashier } = require('./support/cashier');
const { expect, test } = require('./support/fixtures');
const { createPhoneNumber, createShop } = require('./support/shop');
const { addMember, findMember, inviteMember, readStoredText } = require('./support/team');

async function openAsOwner(phone, shop, destination) {
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore(destination);
}

async function confirmDeletion(phone) {
  await phone.fill('Type DELETE to confirm', 'DELETE');
  await phone.tap('Delete my account');
  await expect(phone.getControl('Cashier sign-in')).toBeVisible();
}

const getAccount = (shop) => shop.request('GET', '/me');

test('a new cashier signs in with the suggested PIN', async ({ phone, openPhone, shop }) => {
  await openAsOwner(phone, shop, 'Team');
  await phone.tap('Add person');
  await phone.tap(/^Cashier/);
  await phone.fill('Name', 'Early cashier');
  const pin = await phone.getControl('PIN', 'textbox').inputValue();

  await phone.tap('Add cashier');

  await phone.expectText('Cashier · Main Street');
  expect(pin).toMatch(/^\d{6}$/);
  await signInAsCashier(await openPhone(), shop.store.code, pin);
});

test('an invited stock clerk accepts and works in the store', async ({ phone, openPhone, shop }) => {
  const clerkNumber = createPhoneNumber();
  await openAsOwner(phone, shop, 'Team');
  await phone.tap('Add person');
  await phone.tap(/^Stock clerk/);
  await phone.fill('Name', 'Night clerk');
  await phone.fill('Phone number', clerkNumber);
  await phone.tap('Send invitation');
  await phone.expectText('Invited');
  const clerkPhone = await openPhone();
  await clerkPhone.signIn(clerkNumber);

  await clerkPhone.tap('Accept');

  await expect(clerkPhone.getControl('Stock', 'tab')).toBeVisible();
  await phone.expectNoText('Invited');
});

test('a declined invitation leaves the person in the sample store', async ({ phone, shop }) => {
  await phone.signIn((await inviteMember(shop)).phone);

  await phone.tap('Decline');
  await phone.tap('Decline invitation');

  await phone.expectNoText('Test Market invites you');
  await phone.expectText('Sample');
  expect((await findMember(shop, 'Deputy')).status).toBe('declined');
});

test('a withdrawn invitation can be sent again', async ({ phone, shop }) => {
  await inviteMember(shop);
  await openAsOwner(phone, shop, 'Team');
  await phone.tap(/^Deputy/);
  await phone.tap('Withdraw invitation');
  await phone.tap('Withdraw invitation');

  await phone.tap(/^Deputy.*Inactive/);
  await phone.tap('Invite again');

  await phone.expectText('Invited');
});

test("the owner changes a member's role and stores", async ({ phone, server, shop }) => {
  const harbour = await shop.request('PUT', `/stores/${randomUUID()}`, { name: 'Harbour', city: '', timeZone: 'UTC' });
  await addMember(server, shop);
  await openAsOwner(phone, shop, 'Team');
  await phone.tap(/^Deputy/);

  await phone.tap('Stock clerk', 'radio');
  await phone.tap('Harbour', 'switch');
  await phone.tap('Main Street', 'switch');
  await phone.tap('Save');

  await phone.expectText('Stock clerk · Harbour');
  expect(await findMember(shop, 'Deputy')).toMatchObject({ role: 'stock_clerk', storeIds: [harbour.id] });
});

test('a deactivated cashier is reactivated with a PIN', async ({ phone, openPhone, shop }) => {
  await shop.addCashier('4821', 'Early cashier');
  await openAsOwner(phone, shop, 'Team');
  await phone.tap(/^Early cashier/);
  await phone.tap('Deactivate');
  await phone.tap('Deactivate');

  await phone.tap(/^Early cashier.*Inactive/);
  await phone.fill('PIN', '7712');
  await phone.tap('Reactivate');

  await phone.expectText('Early cashier can sign in again');
  await signInAsCashier(await openPhone(), shop.store.code, '7712');
});

test('the owner adds a store with shifts', async ({ phone, shop }) => {
  await openAsOwner(phone, shop, 'Stores');
  await phone.tap('Add store');
  await phone.fill('Store name', 'Harbour');
  await phone.fill('City', 'Hamburg');
  await phone.tap('Shifts', 'switch');

  await phone.tap('Save');

  await phone.expectText('Hamburg · Shifts on');
  await phone.expectText((await getAccount(shop)).stores[1].code);
});

test('a replaced store code is shown in place of the old one', async ({ phone, shop }) => {
  await openAsOwner(phone, shop, 'Stores');

  await phone.tap('Replace the code of Main Street');
  await phone.tap('Replace code');

  await phone.expectText('Store code replaced');
  await phone.expectNoText(shop.store.code);
  await phone.expectText((await getAccount(shop)).stores[0].code);
});

test('prices follow a corrected currency', async ({ phone, shop }) => {
  await shop.addProduct({ name: 'Highlighter', salePrice: 30000 });
  await openAsOwner(phone, shop, 'Stores');
  await phone.tap(/^Currency/);
  await phone.tap(/^Currency: EUR/);
  await phone.fill('Search', 'JPY');
  await phone.tap(/^JPY/, 'radio');

  await phone.tap('Save');

  await phone.expectText('Currency changed');
  await phone.tap('Back');
  await phone.tap('Products', 'tab');
  await phone.expectText('¥300');
});

test('a queued sale waits for its own business across a switch', async ({ phone, server, shop }) => {
  const otherShop = await createShop(server, { businessName: 'Other Market' });
  await shop.addProduct({ name: 'Highlighter', salePrice: 250, barcodes: ['4006381333931'] });
  await inviteMember(otherShop, { phoneNumber: shop.ownerPhone });
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  const abortRequest = (route) => route.abort();
  await phone.page.route(`${server.url}/sales`, abortRequest);
  await phone.tap('Sell');
  await phone.tap('Scan barcode');
  await phone.scan('4006381333931');
  await phone.tap('Done · €2.50');
  await phone.tap('Pay €2.50');
  await phone.tap('Finish sale');
  await phone.expectText('Sale complete');
  await phone.restart();
  await phone.tap('Accept');
  await phone.expectText('Other Market');
  await phone.page.unroute(`${server.url}/sales`, abortRequest);
  await phone.restart();
  await phone.openFromMore('Settings');
  expect((await shop.getAnalyticsOfToday()).saleCount).toBe(0);

  await phone.tap(/^Test Market/, 'radio');

  await expect.poll(async () => (await shop.getAnalyticsOfToday()).saleCount).toBe(1);
  expect((await otherShop.getAnalyticsOfToday()).saleCount).toBe(0);
});

test('a deleted account leaves no name or number on the phone', async ({ phone, server, shop }) => {
  const member = await addMember(server, shop);
  await phone.signIn(member.phone);
  await phone.openFromMore('Settings');
  await phone.tap('Delete account');

  await confirmDeletion(phone);

  await phone.expectText('Your account was deleted');
  expect(await readStoredText(phone)).not.toMatch(new RegExp(`Deputy|\\${member.phone}`));
});

test('an owner deletes the business with the account, and the number signs up again', async ({ phone, shop }) => {
  await openAsOwner(phone, shop, 'Settings');
  await phone.tap('Delete account');
  await phone.tap('Delete the business', 'switch');
  await confirmDeletion(phone);

  await phone.signIn(shop.ownerPhone);

  await phone.expectText('Sample');
});

test('an owner transfers the business before deleting the account', async ({ phone, server, shop }) => {
  const member = await addMember(server, shop);
  await openAsOwner(phone, shop, 'Settings');
  await phone.tap('Delete account');
  await phone.tap(/^Transfer ownership/);
  await phone.tap(/^Deputy/);
  await phone.tap('Transfer ownership');
  await phone.expectText('Deputy is now the owner');
  await phone.expectText(/you leave every team/);

  await confirmDeletion(phone);

  await phone.signIn(member.phone);
  await phone.tap('More', 'tab');
  await phone.expectText('Owner · Test Market');
});
