import { listStockLevels, stores } from './catalog';
import { filterOrders } from './orders';
import { getToday, listSales, listSalesInRange, productsById } from './sales';
import { findHandOverSeller } from './staff';
import { listMovements } from './stock';
import { i18n } from '../locales';
import { getPresetRange, getPreviousRange } from '../utils/dateRange';
import { listDates, toLocalDate } from '../utils/dates';
import { sumBy, toThousandths } from '../utils/decimal';

const TOP_PRODUCT_COUNT = 10;
const DASHBOARD_PRODUCT_COUNT = 5;
const LAST_RECEIPT_COUNT = 5;
const SUPPLIER = i18n.t('sample.supplier');

const sumTotals = (records) => sumBy(records, (record) => record.total);
const sumQuantities = (lines) => sumBy(lines, (line) => toThousandths(line.qty)) / 1000;
const listLines = (sales) => sales.flatMap((sale) => sale.lines);
const sumRefunds = (sales) => sumBy(sales, (sale) => sumTotals(sale.refunds));
const sumDiscounts = (sales) => sumBy(listLines(sales), (line) => line.discount);
const listStores = (storeId) => stores.filter(({ id }) => !storeId || id === storeId);

const compareTurnover = (first, second) => second.turnover - first.turnover;
const compareQuantity = (first, second) => second.qty - first.qty || second.revenue - first.revenue;
const compareRevenue = (first, second) => second.revenue - first.revenue || second.qty - first.qty;

function groupByField(records, field) {
  const groups = new Map();
  for (const record of records) {
    if (!groups.has(record[field])) {
      groups.set(record[field], []);
    }
    groups.get(record[field]).push(record);
  }
  return groups;
}

function listDailyTurnover(sales, { from, to }, getTurnover = sumTotals) {
  const salesByDate = groupByField(sales, 'localDate');
  return listDates(from, to).map((date) => ({ date, turnover: getTurnover(salesByDate.get(date) ?? []) }));
}

function summarizeProduct(productId, lines) {
  const { name, unit } = productsById.get(productId);
  return { productId, name, unit, qty: sumQuantities(lines), revenue: sumTotals(lines) };
}

function rankProducts(sales, compare, count) {
  const linesByProductId = groupByField(listLines(sales), 'productId');
  const totals = [...linesByProductId].map(([productId, lines]) => summarizeProduct(productId, lines));
  return totals.sort(compare).slice(0, count);
}

function summarizeStore({ id, name }, sales) {
  const storeSales = sales.filter((sale) => sale.storeId === id);
  return { storeId: id, name, turnover: sumTotals(storeSales), saleCount: storeSales.length };
}

/** No sample order has a sale, so each one that was handed over was paid elsewhere. */
function listOrdersPaidElsewhere({ from, to, storeId }) {
  return filterOrders({ storeId, status: 'handed_over' }).filter(({ statusChangedAt }) => {
    const date = toLocalDate(statusChangedAt, stores[0].timeZone);
    return date >= from && date <= to;
  });
}

function summarizeCashier(membershipId, sales, orders) {
  return {
    membershipId,
    name: sales[0].cashierName,
    turnover: sumTotals(sales),
    saleCount: sales.length,
    refunds: sumRefunds(sales),
    discounts: sumDiscounts(sales),
    markedSaleCount: sales.filter((sale) => sale.marks.length > 0).length,
    paidElsewhere: sumTotals(orders.filter((order) => findHandOverSeller(order).membershipId === membershipId)),
  };
}

// A sample refund takes a whole line on the day of its sale, and its goods are not recovered.
function summarizeLines(lines) {
  const keptLines = lines.filter((line) => line.refundedQty === 0);
  const tax = sumBy(keptLines, (line) => line.tax);
  const cost = sumBy(lines, (line) => toThousandths(line.qty) * productsById.get(line.productId).purchasePrice) / 1000;
  return { tax, grossProfit: lines.length > 0 ? Math.round(sumTotals(keptLines) - tax - cost) : undefined };
}

function listLastReceipts(productId, storeId) {
  return listStores(storeId)
    .flatMap(({ id }) => listMovements(id, productId))
    .filter((movement) => movement.kind === 'receipt')
    .map(({ documentId, documentNumber, qtyDelta, occurredAt }) => ({
      receiptId: documentId,
      number: Number(documentNumber),
      supplier: SUPPLIER,
      qty: qtyDelta,
      unitCost: productsById.get(productId).purchasePrice,
      postedAt: occurredAt,
    }))
    .sort((first, second) => second.number - first.number)
    .slice(0, LAST_RECEIPT_COUNT);
}

export const analyticsApi = {
  async getDashboard({ storeId }) {
    const sales = listSales(0, storeId);
    const week = { ...getPresetRange('last7Days', getToday()), storeId };
    return {
      turnover: sumTotals(sales),
      saleCount: sales.length,
      lastWeekTurnover: sumTotals(listSales(7, storeId)),
      dailyTurnover: listDailyTurnover(listSalesInRange(week), week),
      topProducts: rankProducts(sales, compareQuantity, DASHBOARD_PRODUCT_COUNT),
    };
  },

  async getAnalytics(range) {
    const { storeId } = range;
    const sales = listSalesInRange(range);
    const turnover = sumTotals(sales);
    const refunds = sumRefunds(sales);
    const orders = listOrdersPaidElsewhere(range);
    return {
      turnover,
      dailyTurnover: listDailyTurnover(sales, range),
      turnoverByMethod: {
        cash: sumBy(sales, (sale) => sale.cashAmount),
        card: sumBy(sales, (sale) => sale.cardAmount),
      },
      topByQuantity: rankProducts(sales, compareQuantity, TOP_PRODUCT_COUNT),
      topByRevenue: rankProducts(sales, compareRevenue, TOP_PRODUCT_COUNT),
      saleCount: sales.length,
      averageSale: sales.length > 0 ? Math.round(turnover / sales.length) : 0,
      previousTurnover: sumTotals(listSalesInRange({ ...getPreviousRange(range), storeId })),
      ...summarizeLines(listLines(sales)),
      revenueWithoutCost: 0,
      refunds,
      discounts: sumDiscounts(sales),
      net: turnover - refunds,
      paidElsewhere: sumTotals(orders),
      byStore: listStores(storeId)
        .map((store) => summarizeStore(store, sales))
        .sort(compareTurnover),
      byCashier: [...groupByField(sales, 'cashierMembershipId')]
        .map(([membershipId, cashierSales]) => summarizeCashier(membershipId, cashierSales, orders))
        .sort(compareTurnover),
    };
  },

  async getProductReport(productId, range) {
    const sales = listSalesInRange(range);
    const listProductLines = (someSales) => listLines(someSales).filter((line) => line.productId === productId);
    return {
      ...summarizeProduct(productId, listProductLines(sales)),
      dailyTurnover: listDailyTurnover(sales, range, (daySales) => sumTotals(listProductLines(daySales))),
      stock: listStores(range.storeId).map(({ id, name }) => ({
        storeId: id,
        name,
        quantity: listStockLevels(id).find((level) => level.productId === productId).quantity,
      })),
      lastReceipts: listLastReceipts(productId, range.storeId),
    };
  },
};
