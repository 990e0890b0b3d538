const { test } = require('../support/fixtures');

async function enableShifts({ request, store }) {
  const { id, name, city, timeZone } = store;
  await request('PUT', `/stores/${id}`, { name, city, timeZone, shiftsEnabled: true });
}

test('a shift and its report', async ({ phone, shop }) => {
  await enableShifts(shop);
  await shop.addProduct({ name: 'Sourdough loaf', salePrice: 420 });
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Sell');
  await phone.saveScreenshot('shifts-checkout');
  await phone.tap('More actions');
  await phone.tap('Shift');
  await phone.saveScreenshot('shifts-none');
  await phone.tap('Open shift');
  await phone.fill('Opening cash', '150');
  await phone.saveScreenshot('shifts-opening');
  await phone.tap('Start shift');
  await phone.tap('Back');
  await phone.tap('Sourdough loaf');
  await phone.tap(/^Pay/);
  await phone.tap('Finish sale');
  await phone.tap('New sale');
  await phone.tap('More actions');
  await phone.tap('Shift');
  await phone.saveScreenshot('shifts-open');
  await phone.tap('Cash out');
  await phone.fill('Amount', '20');
  await phone.saveScreenshot('shifts-cash-out');
  await phone.tap('Save');
  await phone.tap('Count cash and close');
  await phone.fill('Counted cash', '133');
  await phone.saveScreenshot('shifts-closing');
  await phone.tap('Close shift');
  await phone.restart();
  await phone.openFromMore('Shifts');
  await phone.expectText('€1.20 short');
  await phone.saveScreenshot('shifts-list');
  await phone.tap(/short/);
  await phone.getText('Cash in and out').scrollIntoViewIfNeeded();
  await phone.saveScreenshot('shifts-report');
});

test('no reports, offline, and large amounts', async ({ phone, shop }) => {
  await enableShifts(shop);
  await phone.signIn(shop.ownerPhone);
  await phone.setOffline(true);
  await phone.openFromMore('Shifts');
  await phone.saveScreenshot('shifts-list-offline');
  await phone.setOffline(false);
  await phone.expectText('No shifts yet');
  await phone.saveScreenshot('shifts-list-empty');
  await phone.tap('Open shift');
  await phone.setOffline(true);
  await phone.tap('Open shift');
  await phone.fill('Opening cash', '9876543.21');
  await phone.tap('Start shift');
  await phone.tap('Count cash and close');
  await phone.fill('Counted cash', '1234567.89');
  await phone.tap('Close shift');
  await phone.saveScreenshot('shifts-long');
});
