import moment from 'moment-timezone';

import { listStockLevels, products, stores } from './catalog';
import { filterOrders } from './orders';
import { getPage } from './paging';
import { getToday, listSales } from './sales';
import { saleCountsByDaysAgo } from './sales.json';
import { findHandOverSeller, STOCK_CLERK_NAME } from './staff';
import { addDays } from '../utils/dates';
import { addQuantities } from '../utils/quantity';
import { formatSaleNumber } from '../utils/sale';

const DAY_COUNT = saleCountsByDaysAgo.length;
const DELIVERY_INTERVAL_DAYS = 7;
const LAST_DELIVERY_DAYS_AGO = 3;
const DELIVERY_HOUR = 7;

const toInstant = (daysAgo, hour) =>
  moment.tz(addDays(getToday(), -daysAgo), stores[0].timeZone).hour(hour).toISOString();

/** Returns the movement of each line of productId in documents. describe returns a document's fields of it. */
function listDeductions(documents, productId, describe) {
  return documents.flatMap((document) =>
    document.lines
      .filter((line) => line.productId === productId)
      .map((line) => ({ ...describe(document), documentId: document.id, qtyDelta: -line.qty })),
  );
}

function describeSale({ id, cashierName, createdAt }) {
  return { kind: 'sale', documentNumber: formatSaleNumber(id), memberName: cashierName, occurredAt: createdAt };
}

function describeOrder(order) {
  const memberName = findHandOverSeller(order).name;
  return { kind: 'order', documentNumber: String(order.number), memberName, occurredAt: order.statusChangedAt };
}

/** Returns the store's weekly deliveries, without quantities. The stores' receipt numbers alternate. */
function listDeliveries(storeId) {
  const deliveryCount = Math.floor((DAY_COUNT - LAST_DELIVERY_DAYS_AGO) / DELIVERY_INTERVAL_DAYS);
  const storeIndex = stores.findIndex(({ id }) => id === storeId);
  return Array.from({ length: deliveryCount }, (_, index) => {
    const number = (deliveryCount - index - 1) * stores.length + storeIndex + 1;
    return {
      kind: 'receipt',
      documentId: `sample-receipt-${number}`,
      documentNumber: String(number),
      memberName: STOCK_CLERK_NAME,
      occurredAt: toInstant(LAST_DELIVERY_DAYS_AGO + index * DELIVERY_INTERVAL_DAYS, DELIVERY_HOUR),
    };
  });
}

/**
 * Returns a product's movements in a store, newest first. They are derived backwards from its current level:
 * each delivery brought what exceeds the minimum stock, and the opening movement is the remainder.
 */
export function listMovements(storeId, productId) {
  const { minStock } = products.find(({ id }) => id === productId);
  const sales = saleCountsByDaysAgo.flatMap((_, daysAgo) => listSales(daysAgo, storeId));
  const events = [
    ...listDeductions(sales, productId, describeSale),
    ...listDeductions(filterOrders({ storeId, status: 'handed_over' }), productId, describeOrder),
    ...listDeliveries(storeId),
  ].sort((first, second) => Date.parse(second.occurredAt) - Date.parse(first.occurredAt));

  const movements = [];
  let balance = listStockLevels(storeId).find((level) => level.productId === productId).quantity;
  for (const event of events) {
    const qtyDelta = event.qtyDelta ?? Math.max(Math.floor(balance - minStock), 0);
    movements.push({ ...event, qtyDelta, balance });
    balance = addQuantities(balance, -qtyDelta);
  }
  const opening = { kind: 'opening', documentId: 'sample-opening', memberName: STOCK_CLERK_NAME };
  movements.push({ ...opening, qtyDelta: balance, balance, occurredAt: toInstant(DAY_COUNT, DELIVERY_HOUR) });

  return movements.filter(({ qtyDelta }) => qtyDelta !== 0).map((movement, index) => ({ ...movement, id: index }));
}

export const stockApi = {
  listStockMovements: async ({ storeId, productId, cursor }) => getPage(listMovements(storeId, productId), cursor),
};
