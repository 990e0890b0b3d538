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
const { addStock } = require('./support/stock');
const { exportDataSet } = require('./support/workbook');

/*
 * The expected figures, in cents. Tax is added to prices, and each line is rounded half up.
 *
 *   sale      line                          amount  discount  tax  total   cash  card
 *   1         1 wine at 990, 19%               990            188   1178
 *             2 bread at 235, 7%               470             33    503   1681
 *   2         0.750 kg cheese at 1290, 7%      968             68   1036         1036
 *   3         3 wine, cart 10% off            2970       297  508   3181
 *             1 bread                          235        24   15    226   3407
 *   4 offline 2 wine                          1980            376   2356    856  1500
 *   5 offline 0.333 kg cheese                  430        50   27    407          407
 *   sum                                                  371 1215   8887   5944  2943
 *   refund    1 of the 3 wine of sale 3                       169   1060   1060
 *
 *   expected cash  5000 opening + 5944 − 1060 − 2000 cash out = 7884
 *   cost           5 wine × 500 + 3 bread × 100 + 600 + 266 for cheese = 3666
 *   gross profit   (8887 − 1060) − (1215 − 169) − 3666 = 3115
 */
const WINE_BARCODE = '4006381333931';
const BREAD_BARCODE = '96385074';
const CHEESE_LABEL_750_G = '2100001007508';
const OPENING_QUANTITY = 20;

async function setUpShop(shop) {
  await setUpRegister(shop, { defaultTaxRate: 7 });
  for (const fields of [
    { name: 'Wine', salePrice: 990, purchasePrice: 500, taxRate: 19, barcodes: [WINE_BARCODE] },
    { name: 'Bread', salePrice: 235, purchasePrice: 100, barcodes: [BREAD_BARCODE] },
    { name: 'Cheese', salePrice: 1290, purchasePrice: 800, unit: 'kg', sku: '00001' },
  ]) {
    await addStock(shop, await shop.addProduct(fields), OPENING_QUANTITY);
  }
}

async function sellOnline(phone) {
  await typeScans(phone, WINE_BARCODE, BREAD_BARCODE, BREAD_BARCODE);
  await phone.tap('Pay €16.81');
  await phone.tapKeys('2000');
  await finishSale(phone);

  await typeScans(phone, CHEESE_LABEL_750_G);
  await payByCard(phone, '€10.36');

  await typeScans(phone, WINE_BARCODE, WINE_BARCODE, WINE_BARCODE, BREAD_BARCODE);
  await discountCart(phone, '10');
  await phone.tap('Pay €34.07');
  await finishSale(phone);
}

async function sellOffline(phone) {
  await phone.setOffline(true);
  await typeScans(phone, WINE_BARCODE, WINE_BARCODE);
  await payByCardAndCash(phone, '€23.56', '1500');

  await phone.restart();
  await phone.tap('Sell');
  await phone.tap('Cheese');
  await phone.fill('Weight in kg', '0.333');
  await phone.tap('Done');
  await phone.tap(/^Cheese €/);
  await phone.tap('Amount', 'radio');
  await phone.fill('Amount off', '0.50');
  await phone.tap('Apply discount');
  await payByCard(phone, '€4.07');
  await phone.setOffline(false);
}

async function refundOneWine(phone) {
  await openCheckoutMenuEntry(phone, 'Find a sale');
  await phone.tap(/€34\.07/);
  await phone.tap('Refund');
  await phone.tap('One more: Wine');
  await phone.tap('Refund €10.60');
  await phone.tap('Confirm refund');
  await phone.tap('Done');
  await phone.tap('Back');
  await phone.tap('Back');
}

async function expectShiftReport(phone) {
  await phone.expectText('5 sales');
  await expectFigures(phone, {
    Cash: '€59.44',
    Card: '€29.43',
    'Cash refunds': '−€10.60',
    Total: '€78.27',
    'Expected cash': '€78.84',
    Difference: '−€0.34',
  });
}

async function expectAnalytics(phone) {
  await expectFigures(phone, {
    Turnover: '€88.87',
    Refunds: '−€10.60',
    Net: '€78.27',
    'Discounts given': '€3.71',
    'Tax in net': '€10.46',
    'Gross profit': '€31.15',
  });
  await expect(phone.getText('Cash, 67%').locator('../..')).toContainText('€59.44');
  await expect(phone.getText('Card, 33%').locator('../..')).toContainText('€29.43');
}

async function expectStock(phone) {
  await expect(phone.getControl(/^Wine/)).toHaveText(/Wine15$/);
  await expect(phone.getControl(/^Bread/)).toHaveText(/Bread17$/);
  await expect(phone.getControl(/^Cheese/)).toHaveText(/Cheese18\.917 kg$/);
}

function expectWorkbook(sheets) {
  function readColumns(sheetName, ...headers) {
    const [headerRow, ...rows] = sheets.find(({ name }) => name === sheetName).rows;
    return rows.map((row) => headers.map((header) => row[headerRow.indexOf(header)]));
  }

  expect(readColumns('Line details', 'product', 'qty', 'price', 'discount', 'tax', 'total')).toEqual([
    ['Wine', 1, 9.9, 0, 1.88, 11.78],
    ['Bread', 2, 2.35, 0, 0.33, 5.03],
    ['Cheese', 0.75, 12.9, 0, 0.68, 10.36],
    ['Wine', 3, 9.9, 2.97, 5.08, 31.81],
    ['Bread', 1, 2.35, 0.24, 0.15, 2.26],
    ['Wine', 2, 9.9, 0, 3.76, 23.56],
    ['Cheese', 0.333, 12.9, 0.5, 0.27, 4.07],
  ]);
  expect(readColumns('Payments', 'method', 'cash', 'card')).toEqual([
    ['cash', 16.81, 0],
    ['card', 0, 10.36],
    ['cash', 34.07, 0],
    ['split', 8.56, 15],
    ['card', 0, 4.07],
  ]);
  expect(readColumns('Refunds', 'product', 'qty', 'tax', 'total', 'method')).toEqual([['Wine', 1, 1.69, 10.6, 'cash']]);
  expect(readColumns('Tax by rate', 'tax rate', 'tax charged', 'tax refunded')).toEqual([
    [7, 1.43, 0],
    [19, 10.72, 1.69],
  ]);
  expect(readColumns('Daily totals', 'turnover', 'refunds', 'net', 'discounts', 'tax')).toEqual([
    [88.87, 10.6, 78.27, 3.71, 10.46],
  ]);
  expect(readColumns('Shifts', 'cash sales', 'card sales', 'cash out', 'expected cash', 'difference')).toEqual([
    [59.44, 29.43, 20, 78.84, -0.34],
  ]);
}

test('after a day at the register, the shift report, Analytics, stock and the export agree', async ({
  phone,
  shop,
}) => {
  await setUpShop(shop);
  await phone.signIn(shop.ownerPhone);
  await phone.tap('Sell');
  await expect(phone.getControl('Cheese')).toBeVisible();

  await openShift(phone, '50');
  await sellOnline(phone);
  await sellOffline(phone);
  await refundOneWine(phone);
  await takeCashOut(phone, '20');
  await closeShift(phone, '78.50');

  await test.step("the phone's shift report", () => expectShiftReport(phone));
  await phone.tap('Back');
  await phone.tap('Back');

  await test.step("the server's shift report", async () => {
    await phone.openFromMore('Shifts');
    await phone.tap(/€0\.34 short/);
    await phone.expectText('Shift report');
    await expectShiftReport(phone);
    await phone.tap('Back');
    await phone.tap('Back');
  });

  await test.step('Analytics', async () => {
    await phone.openFromMore('Analytics');
    await expectAnalytics(phone);
    await phone.tap('Back');
  });

  await test.step('stock', async () => {
    await phone.openFromMore('Stock');
    await expectStock(phone);
    await phone.tap('Back');
  });

  await test.step('the export', async () => {
    await phone.openFromMore('Export');
    expectWorkbook((await exportDataSet(phone, 'Sales')).sheets);
  });
});
