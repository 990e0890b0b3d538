const { SEED, test } = require('../support/fixtures');
const { getDate, sell } = require('../support/sales');
const { createPhoneNumber } = require('../support/shop');

const LONG_NAME = 'Extra virgin olive oil from the hills of Kalamata, first cold pressing, 5 l tins';

test.use({ isSeeded: true });

async function scrollTo(phone, text) {
  await phone
    .getText(text)
    .first()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

async function saveAnalytics(phone, name) {
  await phone.expectText('Payment methods');
  await phone.saveScreenshot(`analytics-${name}`);
  await scrollTo(phone, 'Top products');
  await phone.saveScreenshot(`analytics-${name}-products`);
  await scrollTo(phone, 'Net and profit');
  await phone.saveScreenshot(`analytics-${name}-totals`);
  await scrollTo(phone, 'By cashier');
  await phone.saveScreenshot(`analytics-${name}-cashiers`);
}

async function selectPreset(phone, name) {
  await phone.tap('Choose dates');
  await phone.tap(name, 'radio');
}

test('Analytics of the sample store', async ({ phone }) => {
  await phone.signIn(createPhoneNumber());
  await phone.tap('Analytics');
  await saveAnalytics(phone, 'sample');
  await phone.tap('Today', 'radio');
  await phone.expectText(/at this time$/);
  await phone.saveScreenshot('analytics-sample-today');
  await phone.tap('7 days', 'radio');
  await phone.tap(/Whole milk/);
  await phone.expectText('Stock now');
  await phone.saveScreenshot('analytics-product');
  await scrollTo(phone, 'Last receipts');
  await phone.saveScreenshot('analytics-product-receipts');
});

test('periods of Analytics', async ({ phone }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.tap('Analytics');
  await phone.tap('30 days', 'radio');
  await phone.saveScreenshot('analytics-period-30-days');
  await selectPreset(phone, 'Yesterday');
  await phone.saveScreenshot('analytics-period-day');
});

test('Analytics with long names and large amounts', async ({ phone, shop }) => {
  const product = await shop.addProduct({ name: LONG_NAME, salePrice: 123456789 });
  const cashier = await shop.addCashier('1234', LONG_NAME);
  for (const daysAgo of [0, 2, 3, 8, 70, 71, 150, 300]) {
    const createdAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
    await sell(shop, [{ product, qty: 2, discount: 12345678 }], { createdAt, cashierMembershipId: cashier.id });
  }
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Analytics');
  await saveAnalytics(phone, 'long');

  await phone.tap('Choose dates');
  await phone.saveScreenshot('analytics-period-sheet');
  await phone.tap(/^From/);
  await phone.fill('From', getDate(shop, -1500));
  await phone.saveScreenshot('analytics-period-too-long');
  await phone.fill('From', getDate(shop, -364));
  await phone.tap('Use these dates');
  await phone.saveScreenshot('analytics-period-year');
  await phone.tap(/^1 ?Extra virgin/);
  await phone.expectText('Stock now');
  await phone.saveScreenshot('analytics-long-product');
});

test('states of Analytics', async ({ phone, shop, server }) => {
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Analytics');
  await phone.saveScreenshot('analytics-state-empty');
  await phone.page.route(`${server.url}/analytics?*`, (route) =>
    route.fulfill({ status: 503, json: { code: 'busy', message: 'busy' } }),
  );
  await selectPreset(phone, 'Last year');
  await phone.saveScreenshot('analytics-state-error');
  await phone.page.unroute(`${server.url}/analytics?*`);
  await phone.setOffline(true);
  await phone.tap('Try again');
  await phone.expectText('Needs connection');
  await phone.saveScreenshot('analytics-state-offline');
});

test('Export', async ({ phone, server }) => {
  await phone.signIn(SEED.ownerPhone);
  await phone.openFromMore('Export');
  await phone.saveScreenshot('export');
  // The download is never answered, so that its progress stays on screen.
  await phone.page.route(`${server.url}/exports/sales?*`, (route) =>
    route.fulfill({ json: { fileName: 'sales.xlsx', rowCount: 933_000 } }),
  );
  await phone.page.route(`${server.url}/exports/sales/file?*`, () => {});
  await phone.tap('Export to Excel');
  await phone.expectText('933,000 rows');
  await phone.saveScreenshot('export-progress', { isLoading: true });
  await phone.tap('Cancel');
  await phone.setOffline(true);
  await phone.expectText('Needs connection');
  await phone.saveScreenshot('export-offline');
});
