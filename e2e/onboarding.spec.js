const { expect, test } = require('./support/fixtures');
const { approveRequest, createPhoneNumber } = require('./support/shop');

async function requestConnection(phone) {
  await phone.tap('Connect my store');
  await phone.fill('Business name', 'Harbour Deli');
  await phone.fill('Store name', 'Quayside');
  await phone.fill('City', 'Hamburg');
  await phone.tap('Send request');
  await phone.expectText('Pending');
}

test('check 1: a new number signs up and sees the sample store', async ({ phone }) => {
  await phone.signIn(createPhoneNumber());

  await phone.expectText('Sample');
  await phone.expectText('Turnover today');
});

test('check 3: an approved request opens an empty store', async ({ phone, server }) => {
  const phoneNumber = createPhoneNumber();
  await phone.signIn(phoneNumber);
  await requestConnection(phone);

  await approveRequest(server, phoneNumber);
  await phone.restart();

  await phone.expectText('Harbour Deli');
  await phone.tap('Products', 'tab');
  await phone.expectText('All 0');
  await phone.expectNoText('Sample');
});

test('an approval reaches the open app', async ({ phone, server }) => {
  const phoneNumber = createPhoneNumber();
  await phone.signIn(phoneNumber);
  await requestConnection(phone);

  await approveRequest(server, phoneNumber);

  await phone.expectText('Add your first product');
});

test('a rejected request shows its reason and can be sent again', async ({ phone, server }) => {
  await phone.signIn(createPhoneNumber());
  await requestConnection(phone);

  await server.query(
    "UPDATE connection_requests SET status = 'rejected', reject_reason = 'Add a contact' WHERE status = 'pending'",
  );

  await phone.expectText(/Add a contact/);
  await expect(phone.getControl('Business name', 'textbox')).toHaveValue('Harbour Deli');
  await phone.tap('Send again');
  await phone.expectText('Pending');
});
