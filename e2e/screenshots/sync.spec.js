const { test } = require('../support/fixtures');
const { buildSaleItem, fillOutbox, muteCrashReports } = require('../support/outbox');

const LONG_NAME = 'Extra virgin olive oil from hand-picked Koroneiki olives, cold pressed, 5 l tins';

test('sync', async ({ phone, shop }) => {
  const coffee = await shop.addProduct({ name: 'Ground coffee 250 g', salePrice: 590 });
  const oil = await shop.addProduct({ name: LONG_NAME, salePrice: 123_456_789 });
  await phone.signIn(shop.ownerPhone);
  await phone.openFromMore('Sync');
  await phone.saveScreenshot('sync-empty');

  await phone.setOffline(true);
  const buildCoffeeSale = () => buildSaleItem(shop, coffee);
  const shiftOpening = { ...buildCoffeeSale(), type: 'shiftOpening', payload: { openingCash: 15_000 } };
  await fillOutbox(phone, shop, [shiftOpening, ...Array.from({ length: 4999 }, buildCoffeeSale)]);
  await phone.tap(/^Offline/);
  await phone.saveScreenshot('sync-offline');
  await phone.tap(/^Shift opening/);
  await phone.saveScreenshot('sync-pending-sheet');

  await muteCrashReports(phone);
  await fillOutbox(phone, shop, [{ ...buildSaleItem(shop, oil), errorCode: 'total_mismatch' }], ['{"formatVer']);
  await phone.expectText('Review');
  await phone.saveScreenshot('sync-banner', { isLoading: true });
  await phone.tap(/could not be synced/);
  await phone.saveScreenshot('sync-failed');
  await phone.tap(/^Damaged record/);
  await phone.saveScreenshot('sync-damaged-sheet');
  await phone.tap('Done');
  await phone.tap(/The total does not match/);
  await phone.saveScreenshot('sync-failed-sheet');
  await phone.tap('Discard');
  await phone.saveScreenshot('sync-discard');
});

test('crash', async ({ phone, shop }) => {
  await phone.signIn(shop.ownerPhone);
  await muteCrashReports(phone);
  await phone.page.addInitScript(() => {
    crypto.subtle.digest = () => Promise.reject(new Error('The workspace cannot open'));
  });
  await phone.restart();
  await phone.expectText('Restart');
  await phone.saveScreenshot('sync-crash');
});
