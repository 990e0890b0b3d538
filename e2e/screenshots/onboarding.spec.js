const { test } = require('../support/fixtures');
const { approveRequest, createPhoneNumber, waitForCode } = require('../support/shop');

test('sign-in', async ({ phone, server }) => {
  const phoneNumber = createPhoneNumber();
  await phone.expectText('Tillory');
  await phone.saveScreenshot('auth-welcome');
  await phone.tap('Sign up / Sign in with phone');
  await phone.fill('Phone number', '123');
  await phone.tap('Send code');
  await phone.saveScreenshot('auth-phone-invalid');
  await phone.tap(/^Country/);
  await phone.saveScreenshot('auth-country');
  await phone.fill('Search', 'united states');
  await phone.tap(/United States of America/, 'radio');
  await phone.fill('Phone number', phoneNumber);
  await phone.tap('Send code');
  const code = await waitForCode(server, phoneNumber);
  await phone.fill('Code', code === '000000' ? '111111' : '000000');
  await phone.expectText('Code invalid, request a new one');
  await phone.saveScreenshot('auth-code-invalid');
});

test('connecting a store', async ({ phone, server }) => {
  const phoneNumber = createPhoneNumber();
  await phone.signIn(phoneNumber);
  await phone.tap('Connect my store');
  await phone.saveScreenshot('connection-form');
  await phone.fill('Business name', 'Harbour Deli');
  await phone.fill('Store name', 'Quayside');
  await phone.fill('City', 'Hamburg');
  await phone.tap('Send request');
  await phone.expectText('Pending');
  await phone.expectNoText('Request sent');
  await phone.saveScreenshot('connection-pending');
  await server.query(
    "UPDATE connection_requests SET status = 'rejected', reject_reason = 'We could not reach you.' WHERE status = 'pending'",
  );
  await phone.expectText('Send again');
  await phone.saveScreenshot('connection-rejected');
  await phone.tap('Send again');
  await phone.expectText('Pending');
  await approveRequest(server, phoneNumber);
  await phone.expectText('Add your first product');
  await phone.expectNoText('Request sent');
  await phone.saveScreenshot('home-empty');
});
