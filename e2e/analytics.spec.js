const { randomUUID } = require('node:crypto');

const { selectDates } = require('./support/dateRange');
const { expect, test } = require('./support/fixtures');
const { sell } = require('./support/sales');
const { createPhoneNumber, createShop } = require('./support/shop');

async function openAnalytics(phone, phoneNumber) {
  await phone.signIn(phoneNumber);
  await phone.tap('Analytics');
}

async function expectFigure(phone, label, value) {
  await expect(phone.getText(label).locator('..')).toHaveText(label + value);
}

test('check 2: the sample store cannot be edited or exported', async ({ phone }) => {
  await phone.signIn(createPhoneNumber());

  await phone.tap('Products', 'tab');
  await phone.expectText('Apples');
  await expect(phone.getControl(/Add product/)).toHaveCount(0);
  await phone.tap(/Apples/);
  await phone.expectText('Barcodes');
  await expect(phone.getControl('Edit')).toHaveCount(0);
  await phone.tap('Back');
  await phone.openFromMore('Analytics');
  await expect(phone.getControl('Export')).toBeDisabled();
});

test('a discounted, taxed and partly refunded sale is reported', async ({ phone, shop }) => {
  const product = await shop.addProduct({ name: 'Wine', salePrice: 1200, purchasePrice: 500 });
  const sale = await sell(shop, [{ product, qty: 2, discount: 600, taxRate: 20 }]);
  await shop.request('POST', `/sales/${sale.id}/refunds`, {
    id: randomUUID(),
    lines: [{ lineNumber: sale.lines[0].lineNumber, qty: 1 }],
    method: 'card',
    returnsToStock: true,
  });

  await openAnalytics(phone, shop.ownerPhone);

  await expectFigure(phone, 'Turnover', '€18.00');
  await expectFigure(phone, 'Refunds', '−€9.00');
  await expectFigure(phone, 'Net', '€9.00');
  await expectFigure(phone, 'Discounts given', '€6.00');
  await expectFigure(phone, 'Tax in net', '€1.50');
  await expectFigure(phone, 'Gross profit', '€2.50');
});

test('a new sale reaches the open screen', async ({ phone, shop }) => {
  const product = await shop.addProduct({ name: 'Milk', salePrice: 125 });
  await openAnalytics(phone, shop.ownerPhone);
  await phone.expectText('No sales in this period');

  await sell(shop, [{ product, qty: 2 }]);

  await expectFigure(phone, 'Turnover', '€2.50');
});

for (const { timeZone, createdAt, from, to, expectedBar } of [
  {
    timeZone: 'America/Mexico_City',
    createdAt: '2026-03-11T01:30:00Z',
    from: '2026-03-09',
    to: '2026-03-12',
    expectedBar: 'Tue 10 Mar: €1.25',
  },
  {
    timeZone: 'America/New_York',
    createdAt: '2026-11-01T23:30:00-05:00',
    from: '2026-10-31',
    to: '2026-11-03',
    expectedBar: 'Sun 1 Nov: €1.25',
  },
]) {
  test(`a sale at ${createdAt} in ${timeZone} is in one bar of its store day`, async ({ phone, server }) => {
    const shop = await createShop(server, { timeZone });
    await sell(shop, [{ product: await shop.addProduct({ name: 'Milk', salePrice: 125 }), qty: 1 }], { createdAt });
    await openAnalytics(phone, shop.ownerPhone);

    await selectDates(phone, from, to);

    const chart = phone.getControl('Turnover by day', 'group');
    await expect(chart.getByRole('button')).toHaveCount(4);
    await expect(chart.getByRole('button', { name: /€1\.25/ })).toHaveAccessibleName(expectedBar);
  });
}
