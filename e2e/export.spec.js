const { selectDates } = require('./support/dateRange');
const { expect, SEED, test } = require('./support/fixtures');
const { getDate, sell } = require('./support/sales');
const { createShop, signInByApi } = require('./support/shop');
const { exportDataSet, readWorkbook } = require('./support/workbook');

// A sale line is a row on two sheets, so this many exceed the phone's limit of 10,000 rows.
const LARGE_SALE_LINE_COUNT = 5000;

test.use({ isSeeded: true });

async function openExport(phone, phoneNumber) {
  await phone.signIn(phoneNumber);
  await phone.openFromMore('Export');
}

async function addLargeSale(shop) {
  const product = await shop.addProduct({ name: 'Milk', salePrice: 125 });
  await sell(shop, Array(LARGE_SALE_LINE_COUNT).fill({ product, qty: 1 }));
}

test('check 12: the sales of a date range are exported with one row per sale line', async ({ phone, shop }) => {
  const milk = await shop.addProduct({ name: 'Milk', salePrice: 125 });
  const apples = await shop.addProduct({ name: 'Apples', salePrice: 380, unit: 'kg' });
  const items = [
    { product: milk, qty: 2 },
    { product: apples, qty: 1.238 },
  ];
  await sell(shop, items, { createdAt: '2026-02-10T09:15:00Z' });
  await sell(shop, [{ product: milk, qty: 1 }], { createdAt: '2026-02-11T16:00:00Z', method: 'cash', tendered: 500 });
  await sell(shop, [{ product: milk, qty: 9 }], { createdAt: '2026-02-12T16:00:00Z' });
  await openExport(phone, shop.ownerPhone);
  await selectDates(phone, '2026-02-10', '2026-02-11');

  const { fileName, sheets } = await exportDataSet(phone, 'Sales');

  expect(fileName).toMatch(/\.xlsx$/);
  expect(sheets[0].rows).toEqual([
    ['date', 'store', 'product', 'qty', 'price', 'method'],
    [new Date('2026-02-10T10:15:00Z'), 'Main Street', 'Milk', 2, 1.25, 'card'],
    [new Date('2026-02-10T10:15:00Z'), 'Main Street', 'Apples', 1.238, 3.8, 'card'],
    [new Date('2026-02-11T17:00:00Z'), 'Main Street', 'Milk', 1, 1.25, 'cash'],
  ]);
});

test('a sale at 00:30 in Athens keeps its day on a phone in Berlin', async ({ phone, server }) => {
  const shop = await createShop(server, { timeZone: 'Europe/Athens' });
  const product = await shop.addProduct({ name: 'Milk', salePrice: 125 });
  await sell(shop, [{ product, qty: 1 }], { createdAt: '2026-03-01T22:30:00Z' });
  await openExport(phone, shop.ownerPhone);
  await selectDates(phone, '2026-03-02', '2026-03-02');

  const { sheets } = await exportDataSet(phone, 'Sales');

  expect(sheets[0].rows[1][0]).toEqual(new Date('2026-03-02T00:30:00Z'));
});

test('a barcode with a leading zero and a name like a formula stay text', async ({ phone, shop }) => {
  const product = await shop.addProduct({ name: '=1+1', salePrice: 125, barcodes: ['036000291452'] });
  await sell(shop, [{ product, qty: 1 }]);
  await openExport(phone, shop.ownerPhone);

  const { sheets } = await exportDataSet(phone, 'Stock');

  expect(sheets[0].rows[1]).toEqual(expect.arrayContaining(['=1+1', '036000291452']));
});

test("above 10,000 rows the server's file is shared", async ({ phone, shop }) => {
  await addLargeSale(shop);
  await openExport(phone, shop.ownerPhone);
  const fileRequest = phone.page.waitForRequest(/\/exports\/sales\/file/);

  const { sheets } = await exportDataSet(phone, 'Sales');

  await fileRequest;
  expect(sheets[0].rows).toHaveLength(LARGE_SALE_LINE_COUNT + 1);
});

test('a truncated download is not shared', async ({ phone, shop }) => {
  await addLargeSale(shop);
  await openExport(phone, shop.ownerPhone);
  const downloads = [];
  phone.page.on('download', (download) => downloads.push(download));
  await phone.page.route(/\/exports\/sales\/file/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ body: (await response.body()).subarray(0, -100) });
  });

  await phone.tap('Export to Excel');

  await phone.expectText(/The file did not arrive in full/);
  expect(downloads).toEqual([]);
});

const TITLES_BY_DATA_SET = {
  sales: 'Sales',
  stock: 'Stock',
  receipts: 'Receipts',
  orders: 'Orders',
  movements: 'Stock movements',
};

for (const [dataSet, title] of Object.entries(TITLES_BY_DATA_SET)) {
  test(`the phone and the server write the same cells for ${dataSet}`, async ({ phone, server }) => {
    const { token, request } = await signInByApi(server, SEED.ownerPhone);
    const [store] = (await request('GET', '/me')).stores;
    const query = `from=${getDate({ store }, -6)}&to=${getDate({ store })}`;
    await openExport(phone, SEED.ownerPhone);
    await phone.tap('7 days', 'radio');
    // Without the file route, the shared file can only be the phone's own.
    await phone.page.route(/\/exports\/\w+\/file/, (route) => route.abort());

    const { sheets } = await exportDataSet(phone, title);

    const response = await fetch(`${server.url}/exports/${dataSet}/file?${query}`, {
      headers: { Authorization: `Bearer ${token}` },
    });
    expect(sheets).toEqual(await readWorkbook(Buffer.from(await response.arrayBuffer())));
  });
}
