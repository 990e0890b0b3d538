const { expect, test } = require('./support/fixtures');
const {
  closeShift,
  discountCart,
  expectFigures,
  finishSale,
  openCheckoutMenuEntry,
  openShift,
  payByCard,
  payByCardAndCash,
  setUpRegister,
  takeCashOut,
  typeScans,
} = require('./support/register');

const WINE_BARCODE = '4006381333931';
const CHEESE_LABEL = '2100001027506';

async function openCheckout(phone, shop) {
  await setUpRegister(shop, { defaultTaxRate: 5 });
  await shop.addProduct({ name: 'Wine', salePrice: 990, barcodes: [WINE_BARCODE] });
  await shop.addProduct({ name: 'Cheese', sku: '00001', unit: 'kg', salePrice: 380, taxRate: 0 });
  await phone.signIn(shop.ownerPhone);
  await phone.expectText('Make your first sale');
  await phone.tap('Sell');
}

test("a shift's report on the phone, with sales still queued, equals the server's", async ({ phone, shop }) => {
  await openCheckout(phone, shop);
  await openShift(phone, '50');

  await typeScans(phone, WINE_BARCODE);
  await phone.tap('Pay €10.40');
  await phone.tapKeys('2000');
  await finishSale(phone);

  await typeScans(phone, CHEESE_LABEL);
  await payByCard(phone, '€10.45');

  await phone.setOffline(true);
  await typeScans(phone, WINE_BARCODE, WINE_BARCODE);
  await payByCardAndCash(phone, '€20.79', '1500');

  await typeScans(phone, WINE_BARCODE, CHEESE_LABEL, '96385074');
  await phone.tap('Sell anyway');
  await phone.fill('Price', '1');
  await phone.tap('Done');
  await discountCart(phone, '10');
  await phone.tap('Pay €19.71');
  await finishSale(phone);

  await phone.restart();
  await phone.tap('Sell');
  await takeCashOut(phone, '20');
  await closeShift(phone, '65');

  await phone.expectText('4 sales');
  await expectFigures(phone, { Cash: '€35.90', Card: '€25.45', 'Expected cash': '€65.90', Difference: '−€0.90' });

  await phone.setOffline(false);
  await expect
    .poll(async () => (await shop.request('GET', '/shifts')).items)
    .toMatchObject([{ saleCount: 4, cashSales: 3590, cardSales: 2545, expectedCash: 6590, difference: -90 }]);
});

test("a scanner's keys during payment change neither the tendered amount nor the cart", async ({ phone, shop }) => {
  await openCheckout(phone, shop);
  await typeScans(phone, WINE_BARCODE);
  await phone.tap('Pay €10.40');
  await phone.tapKeys('2000');

  await typeScans(phone, WINE_BARCODE);

  await phone.expectText('Not added. Close the payment to scan more.');
  await expect(phone.getText('Received').locator('..')).toContainText('€20.00');
  await expect(phone.getText('Change').locator('..')).toContainText('€9.60');
});

test('work queued before the currency was corrected is converted on the phone and the server', async ({
  phone,
  shop,
}) => {
  await openCheckout(phone, shop);
  await phone.setOffline(true);
  await openShift(phone, '50');
  await typeScans(phone, WINE_BARCODE);
  await phone.tap('Pay €10.40');
  await finishSale(phone);

  await shop.request('PATCH', '/organization', { currency: 'KWD' });
  await phone.setOffline(false);

  await openCheckoutMenuEntry(phone, 'Shift');
  await phone.expectText(/60\.400$/);
  await expect
    .poll(async () => (await shop.request('GET', '/shifts')).items)
    .toMatchObject([{ openingCash: 50_000, cashSales: 10_400 }]);
});
