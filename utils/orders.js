import { sumBy } from './decimal';
import { addQuantities, MAX_QUANTITY } from './quantity';

export const OPEN_STATUSES = ['placed', 'confirmed', 'ready'];

/** The field of a StoreOrderSummary that counts each status. */
export const COUNT_FIELDS_BY_STATUS = {
  placed: 'placedCount',
  confirmed: 'confirmedCount',
  ready: 'readyCount',
  handed_over: 'handedOverCount',
  cancelled: 'cancelledCount',
};

/** Returns the statuses that a filter covers. A filter is a status or 'open'. */
export function listFilterStatuses(filter) {
  return filter === 'open' ? OPEN_STATUSES : [filter];
}

export function countOrders(storeSummaries, filter) {
  const fields = listFilterStatuses(filter).map((status) => COUNT_FIELDS_BY_STATUS[status]);
  return sumBy(storeSummaries, (summary) => sumBy(fields, (field) => summary[field]));
}

export function isOrderEditable({ status }) {
  return status === 'placed' || status === 'confirmed';
}

/** Returns the statuses from placement to hand-over. An order without pickup skips ready. */
export function listStatusFlow(isPickup) {
  return ['placed', 'confirmed', ...(isPickup ? ['ready'] : []), 'handed_over'];
}

/** Returns the order's past and remaining steps as `{ status, changedAt? }`. A remaining step has no changedAt. */
export function listOrderSteps({ status, isPickup, history }) {
  if (status === 'cancelled') {
    return history;
  }
  return listStatusFlow(isPickup).map((step) => history.find((event) => event.status === step) ?? { status: step });
}

/** Returns lines with the quantity of lineId set. At 0 the line is removed. */
export function setLineQuantity(lines, lineId, qty) {
  return qty > 0
    ? lines.map((line) => (line.id === lineId ? { ...line, qty: Math.min(qty, MAX_QUANTITY) } : line))
    : lines.filter((line) => line.id !== lineId);
}

/** Returns lines with newLine appended, or added to the line that has its id. */
export function addLine(lines, newLine) {
  const existing = lines.find((line) => line.id === newLine.id);
  return existing ? setLineQuantity(lines, existing.id, addQuantities(existing.qty, newLine.qty)) : [...lines, newLine];
}

/** Returns a line for the order editor. The id is the same for equal product and price, so that addLine merges them. */
export function createEditableLine({ productId, name, unit, qty, price, taxRate }) {
  return { id: `${productId}/${price}`, productId, name, unit, qty, price, taxRate };
}
