import moment from 'moment-timezone';

import { organization, products, stores } from './catalog';
import { getPage } from './paging';
import { baskets, saleCountsByDaysAgo } from './sales.json';
import { sellers } from './staff';
import { addDays, countDays, toLocalDate } from '../utils/dates';
import { prorate, sumBy } from '../utils/decimal';
import { getTaxRate, multiplyPrice, priceLine } from '../utils/pricing';
import { formatSaleNumber } from '../utils/sale';

const [{ timeZone }] = stores;
const CLOSING_HOUR = 20;
const OPEN_DURATION_MS = 12 * 60 * 60 * 1000;
const MAX_DAILY_SALE_COUNT = 200;
const DISCOUNT_PERCENTAGE = 10;
// One sale in this many is refunded in part, or paid in two parts.
const REFUND_INTERVAL = 47;
const SPLIT_INTERVAL = 29;
const BANKNOTE = 500;

export const productsById = new Map(products.map((product) => [product.id, product]));

function priceBasket({ quantities }, discountPercentage) {
  return Object.entries(quantities).map(([productId, qty], index) => {
    const product = productsById.get(productId);
    const { name, unit, salePrice: price } = product;
    const discount = prorate(multiplyPrice(qty, price), discountPercentage, 100);
    const line = { productId, name, unit, qty, price, discount, taxRate: getTaxRate(product, organization) };
    return { ...line, ...priceLine(line, organization.taxIncluded), lineNumber: index + 1, refundedQty: 0 };
  });
}

const pricedBaskets = baskets.map((basket) => ({
  method: basket.method,
  lines: priceBasket(basket, 0),
  discountedLines: priceBasket(basket, DISCOUNT_PERCENTAGE),
}));

function buildPayment(method, total) {
  if (method === 'card') {
    return { method, cashAmount: 0, cardAmount: total };
  }
  const cardAmount = method === 'split' ? Math.floor(total / 2) : 0;
  const cashAmount = total - cardAmount;
  const tendered = Math.ceil(cashAmount / BANKNOTE) * BANKNOTE;
  return { method, cashAmount, cardAmount, tendered, change: tendered - cashAmount };
}

/** Returns a UUID whose leading digits look random, and differ for each serial because the multiplier is odd. */
function toSaleId(serial) {
  const digits = ((serial * 0x9e3779b97f) % 2 ** 48).toString(16).padStart(12, '0');
  return `${digits.slice(0, 8)}-${digits.slice(8)}-4000-8000-000000000000`;
}

/** Refunds the first line of sale. The goods do not return to stock, so stock follows from sales alone. */
function addRefund(sale, createdAt) {
  const [line, ...otherLines] = sale.lines;
  const { lineNumber, name, qty, total } = line;
  const refund = {
    id: `${sale.id}-refund`,
    saleId: sale.id,
    lines: [{ lineNumber, name, qty, total }],
    total,
    method: sale.method === 'cash' ? 'cash' : 'card',
    returnsToStock: false,
    memberName: sale.cashierName,
    createdAt,
  };
  return { ...sale, lines: [{ ...line, refundedQty: qty }, ...otherLines], refunds: [refund] };
}

/** Spreads a day's sales over its opening hours. Today's end before the current time, however early it is. */
function createTimeline(localDate, saleCount) {
  const midnight = moment.tz(localDate, timeZone);
  const end = Math.min(midnight.clone().hour(CLOSING_HOUR).valueOf(), Date.now());
  const start = Math.max(midnight.valueOf(), end - OPEN_DURATION_MS);
  return (index) => new Date(start + ((end - start) * index) / saleCount).toISOString();
}

/** Each day takes the next baskets in turn, and the sellers alternate. */
function buildSales(localDate, daysAgo) {
  const saleCount = saleCountsByDaysAgo[daysAgo];
  const getTime = createTimeline(localDate, saleCount);

  return Array.from({ length: saleCount }, (_, index) => {
    const serial = (daysAgo + 1) * MAX_DAILY_SALE_COUNT + index;
    const basket = pricedBaskets[(daysAgo * 7 + index) % pricedBaskets.length];
    const seller = sellers[index % sellers.length];
    const isDiscounted = serial % seller.discountInterval === 0;
    const lines = isDiscounted ? basket.discountedLines : basket.lines;
    const total = sumBy(lines, (line) => line.total);
    const id = toSaleId(serial);
    const sale = {
      id,
      number: formatSaleNumber(id),
      storeId: seller.storeId,
      cashierMembershipId: seller.membershipId,
      cashierName: seller.name,
      localDate,
      createdAt: getTime(index),
      lines,
      total,
      taxIncluded: organization.taxIncluded,
      ...buildPayment(serial % SPLIT_INTERVAL === 0 ? 'split' : basket.method, total),
      marks: isDiscounted && !seller.canDiscount ? ['discount_not_allowed'] : [],
      refunds: [],
    };
    return serial % REFUND_INTERVAL === 0 ? addRefund(sale, getTime(index + 1)) : sale;
  });
}

export const getToday = () => toLocalDate(Date.now(), timeZone);

// A day is built once, so that today's sale times do not move with the clock.
const salesByDayKey = new Map();

/** Returns the sales of one day, oldest first, each with its `cashierName` and `refunds`. */
export function listSales(daysAgo, storeId) {
  if (!(daysAgo in saleCountsByDaysAgo)) {
    return [];
  }
  const today = getToday();
  const dayKey = `${today}/${daysAgo}`;
  if (!salesByDayKey.has(dayKey)) {
    salesByDayKey.set(dayKey, buildSales(addDays(today, -daysAgo), daysAgo));
  }
  return salesByDayKey.get(dayKey).filter((sale) => !storeId || sale.storeId === storeId);
}

/** Returns the sales from `from` to `to`, newest first. */
export function listSalesInRange({ from, to, storeId }) {
  const today = getToday();
  const getDaysAgo = (date) => countDays(date, today) - 1;
  const [minDaysAgo, maxDaysAgo] = [getDaysAgo(to), getDaysAgo(from)];
  return [...saleCountsByDaysAgo.keys()]
    .filter((daysAgo) => daysAgo >= minDaysAgo && daysAgo <= maxDaysAgo)
    .flatMap((daysAgo) => listSales(daysAgo, storeId).reverse());
}

function toListItem({ id, number, storeId, total, method, marks, localDate, createdAt, cashierName, lines, refunds }) {
  const refundedTotal = sumBy(refunds, (refund) => refund.total);
  const lineCount = lines.length;
  return { id, number, storeId, total, method, marks, localDate, createdAt, cashierName, lineCount, refundedTotal };
}

export const salesApi = {
  async listSales({ isMarked, cashierMembershipId, cursor, ...range }) {
    const sales = listSalesInRange(range)
      .filter((sale) => !isMarked || sale.marks.length > 0)
      .filter((sale) => !cashierMembershipId || sale.cashierMembershipId === cashierMembershipId);
    const page = getPage(sales, cursor);
    return { ...page, items: page.items.map(toListItem) };
  },

  async getSale(id) {
    const sales = saleCountsByDaysAgo.flatMap((_, daysAgo) => listSales(daysAgo));
    const { cashierName, refunds, ...sale } = sales.find((candidate) => candidate.id === id);
    return { sale, cashierName, refunds };
  },
};
