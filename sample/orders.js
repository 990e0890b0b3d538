import { organization, products, stores } from './catalog';
import orderRecords from './orders.json';
import { sumBy } from '../utils/decimal';
import { COUNT_FIELDS_BY_STATUS, listFilterStatuses } from '../utils/orders';
import { getTaxRate, priceLine } from '../utils/pricing';
import { foldText } from '../utils/text';

const MS_PER_MINUTE = 60_000;
const MIN_PHONE_SEARCH_LENGTH = 4;

function buildLine([sku, qty]) {
  const product = products.find((candidate) => candidate.sku === sku);
  const { id: productId, name, unit, salePrice: price } = product;
  const line = { productId, name, unit, qty, price, taxRate: getTaxRate(product, organization) };
  return { ...line, total: priceLine(line, organization.taxIncluded).total };
}

function buildOrder({ storeIndex, minutesAgoByStatus, quantities, ...record }) {
  const lines = Object.entries(quantities).map(buildLine);
  const history = Object.entries(minutesAgoByStatus).map(([status, minutesAgo]) => ({
    status,
    changedAt: new Date(Date.now() - minutesAgo * MS_PER_MINUTE).toISOString(),
  }));
  return {
    ...record,
    id: `sample-order-${record.number}`,
    storeId: stores[storeIndex].id,
    lines,
    taxIncluded: organization.taxIncluded,
    total: sumBy(lines, (line) => line.total),
    status: history.at(-1).status,
    nextStatuses: [],
    history,
    createdAt: history[0].changedAt,
    statusChangedAt: history.at(-1).changedAt,
  };
}

function matchesSearch({ number, customerName, customerPhone = '' }, search) {
  const digits = search.replace(/\D/g, '');
  return (
    foldText(customerName).includes(foldText(search)) ||
    search.replace('#', '') === String(number) ||
    (digits.length >= MIN_PHONE_SEARCH_LENGTH && customerPhone.includes(digits))
  );
}

/** Returns the orders that match the filters of listOrders, newest first. */
export function filterOrders({ storeId, status, search = '' }) {
  return orderRecords
    .map(buildOrder)
    .filter((order) => !storeId || order.storeId === storeId)
    .filter((order) => !status || listFilterStatuses(status).includes(order.status))
    .filter((order) => matchesSearch(order, search));
}

function summarizeStore({ id: storeId }) {
  const counts = Object.entries(COUNT_FIELDS_BY_STATUS).map(([status, field]) => [
    field,
    filterOrders({ storeId, status }).length,
  ]);
  const openTotal = sumBy(filterOrders({ storeId, status: 'open' }), (order) => order.total);
  return { storeId, ...Object.fromEntries(counts), openTotal };
}

export const ordersApi = {
  listOrders: async (filters) => ({ items: filterOrders(filters) }),
  getOrder: async (orderId) => filterOrders({}).find(({ id }) => id === orderId),
  getOrderSummary: async () => ({ items: stores.map(summarizeStore) }),
};
