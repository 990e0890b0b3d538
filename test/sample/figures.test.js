import { createSampleSource } from '../../sample';
import { getToday } from '../../sample/sales';
import { listMovements } from '../../sample/stock';
import { getPresetRange, getPreviousRange } from '../../utils/dateRange';
import { sumBy } from '../../utils/decimal';

const { api } = createSampleSource();
const sumField = (records, field) => sumBy(records, (record) => record[field]);
const getRange = (preset, storeId) => ({ ...getPresetRange(preset, getToday()), storeId });

async function listAllSales(params) {
  const sales = [];
  let cursor;
  do {
    const page = await api.listSales({ ...params, cursor });
    sales.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return sales;
}

afterEach(() => jest.useRealTimers());

describe.each([
  ['today', undefined],
  ['last7Days', 'sample-riverside'],
  ['last30Days', undefined],
])('for %s and store %s', (preset, storeId) => {
  const range = getRange(preset, storeId);

  test.each(['dailyTurnover', 'byStore', 'byCashier'])('%s adds up to the turnover', async (list) => {
    const analytics = await api.getAnalytics(range);

    expect(sumField(analytics[list], 'turnover')).toBe(analytics.turnover);
  });

  test('the methods add up to the turnover', async () => {
    const { turnover, turnoverByMethod } = await api.getAnalytics(range);

    expect(turnoverByMethod.cash + turnoverByMethod.card).toBe(turnover);
  });

  test('the sales history agrees with Analytics', async () => {
    const sales = await listAllSales(range);

    expect(await api.getAnalytics(range)).toMatchObject({
      saleCount: sales.length,
      turnover: sumField(sales, 'total'),
      refunds: sumField(sales, 'refundedTotal'),
    });
  });

  test("each cashier's marked sales are in the history", async () => {
    for (const { membershipId, markedSaleCount } of (await api.getAnalytics(range)).byCashier) {
      const sales = await listAllSales({ ...range, isMarked: true, cashierMembershipId: membershipId });
      expect(sales).toHaveLength(markedSaleCount);
    }
  });

  test("a top product's report has the same figures", async () => {
    const [topProduct] = (await api.getAnalytics(range)).topByRevenue;

    expect(await api.getProductReport(topProduct.productId, range)).toMatchObject(topProduct);
  });

  test("the previous turnover is the previous period's", async () => {
    const { turnover } = await api.getAnalytics({ ...getPreviousRange(range), storeId });

    expect((await api.getAnalytics(range)).previousTurnover).toBe(turnover);
  });
});

test("Home agrees with today's Analytics", async () => {
  const { turnover, saleCount, topByQuantity } = await api.getAnalytics(getRange('today'));

  expect(await api.getDashboard({})).toMatchObject({ turnover, saleCount, topProducts: topByQuantity.slice(0, 5) });
});

test("the details of today's sales add up to its discounts", async () => {
  const sales = await listAllSales(getRange('today'));
  const details = await Promise.all(sales.map(({ id }) => api.getSale(id)));
  const lines = details.flatMap(({ sale }) => sale.lines);

  expect((await api.getAnalytics(getRange('today'))).discounts).toBe(sumField(lines, 'discount'));
});

test("the cashiers' orders paid elsewhere add up", async () => {
  const { byCashier, paidElsewhere } = await api.getAnalytics(getRange('last7Days'));

  expect(sumField(byCashier, 'paidElsewhere')).toBe(paidElsewhere);
});

test("a product's last receipt is in its stock history", async () => {
  const params = { ...getRange('last7Days', 'sample-main'), productId: 'S-101' };
  const [receipt] = (await api.getProductReport(params.productId, params)).lastReceipts;

  expect(listMovements(params.storeId, params.productId)).toContainEqual(
    expect.objectContaining({ documentId: receipt.receiptId, qtyDelta: receipt.qty, occurredAt: receipt.postedAt }),
  );
});

test.each(['refunds', 'discounts', 'tax', 'grossProfit', 'paidElsewhere'])('a week has %s', async (figure) => {
  expect((await api.getAnalytics(getRange('last7Days')))[figure]).toBeGreaterThan(0);
});

test('sale numbers are unique', async () => {
  const sales = await listAllSales(getRange('last30Days'));

  expect(new Set(sales.map((sale) => sale.number)).size).toBe(sales.length);
});

test.each(['2030-03-01T00:05:00+01:00', '2030-03-02T11:00:00+01:00', '2030-03-03T23:55:00+01:00'])(
  "at %s, today's sales are between midnight and that time",
  async (now) => {
    jest.useFakeTimers({ now: new Date(now) });

    const times = (await listAllSales(getRange('today'))).map((sale) => Date.parse(sale.createdAt));

    expect(Math.min(...times)).toBeGreaterThanOrEqual(Date.parse(`${now.slice(0, 10)}T00:00:00+01:00`));
    expect(Math.max(...times)).toBeLessThanOrEqual(Date.parse(now));
  },
);
