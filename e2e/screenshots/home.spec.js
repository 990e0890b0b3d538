const { SEED, test } = require('../support/fixtures');
const { sell } = require('../support/sales');
const { createPhoneNumber, createShop } = require('../support/shop');

const LONG_NAME = 'Extra virgin olive oil from the hills of Kalamata, first cold pressing, 5 l tins';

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

test('Home of the sample store', async ({ phone }) => {
  await phone.signIn(createPhoneNumber());
  await phone.expectNoText('–');
  await phone.saveScreenshot('home-sample');
  await phone.tap('Sell');
  await phone.saveScreenshot('home-sample-sell');
});

test('Home with long names and large amounts', async ({ phone, server }) => {
  const shop = await createShop(server, { businessName: LONG_NAME });
  const product = await shop.addProduct({ name: LONG_NAME, salePrice: 123456789 });
  await sell(shop, [{ product, qty: 2 }]);
  await phone.signIn(shop.ownerPhone);
  await phone.expectNoText('–');
  await phone.saveScreenshot('home-long');
});

test('states of Home', async ({ phone, shop }) => {
  const isHomeRequest = ({ pathname }) => /\/(products|dashboard)$/.test(pathname);
  await phone.page.route(isHomeRequest, () => {});
  await phone.signIn(shop.ownerPhone);
  await phone.expectText(/^Downloading/);
  await phone.saveScreenshot('home-state-downloading');
  await phone.page.route(isHomeRequest, (route) =>
    route.fulfill({ status: 503, json: { code: 'busy', message: 'busy' } }),
  );
  await phone.restart();
  await phone.expectText(/could not be downloaded/);
  await phone.saveScreenshot('home-state-error');
  await phone.page.unroute(isHomeRequest);
  await phone.restart();
  await phone.expectText('Add your first product');
  await phone.expectNoText('–');
  await phone.setOffline(true);
  await phone.restart();
  await phone.expectText('Needs connection');
  await phone.saveScreenshot('home-state-offline');
});
