const { SEED, test } = require('../support/fixtures');

test.use({ isSeeded: true });

for (const [role, phoneNumber] of Object.entries({
  owner: SEED.ownerPhone,
  manager: SEED.managerPhone,
  clerk: SEED.stockClerkPhone,
})) {
  test(`Home and More of the ${role}`, async ({ phone }) => {
    await phone.signIn(phoneNumber);
    await phone.expectNoText('–');
    await phone.saveScreenshot(`home-${role}`);
    await phone.tap('More', 'tab');
    await phone.saveScreenshot(`more-${role}`);
  });
}
