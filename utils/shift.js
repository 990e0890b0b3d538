import { sumBy } from './decimal';
import { splitPayment } from './sale';

/** @import { Schemas } from '../api/types' */

export const EMPTY_SHIFT_TOTALS = { saleCount: 0, cashSales: 0, cardSales: 0, cashRefunds: 0, cardRefunds: 0 };

export function addSaleToShift(shift, sale) {
  const { cashAmount, cardAmount } = splitPayment(sale);
  return {
    ...shift,
    saleCount: shift.saleCount + 1,
    cashSales: shift.cashSales + cashAmount,
    cardSales: shift.cardSales + cardAmount,
  };
}

export function addRefundToShift(shift, { method, total }) {
  const field = method === 'cash' ? 'cashRefunds' : 'cardRefunds';
  return { ...shift, [field]: shift[field] + total };
}

/**
 * Adds to the phone's shift what only the server's report has, such as a refund whose response was lost.
 * Totals only grow, so the larger of the two is the more complete.
 */
export function mergeStoredShift(shift, storedShift) {
  const totals = Object.keys(EMPTY_SHIFT_TOTALS).map((field) => [field, Math.max(shift[field], storedShift[field])]);
  return {
    ...shift,
    ...Object.fromEntries(totals),
    // The server converts these amounts when the currency is corrected.
    openingCash: storedShift.openingCash,
    cashMovements: shift.cashMovements.map(
      (movement) => storedShift.cashMovements.find(({ id }) => id === movement.id) ?? movement,
    ),
  };
}

/**
 * Returns the report of the phone's shift, with the figures of the server's shift_reports view.
 * @returns {Schemas['Shift']}
 */
export function buildShiftReport(shift) {
  const sumMovements = (direction) =>
    sumBy(shift.cashMovements, (movement) => (movement.direction === direction ? movement.amount : 0));
  const cashIn = sumMovements('in');
  const cashOut = sumMovements('out');
  const expectedCash = shift.openingCash + shift.cashSales - shift.cashRefunds + cashIn - cashOut;
  const difference = shift.closedAt ? shift.countedCash - expectedCash : undefined;
  return { ...shift, cashIn, cashOut, expectedCash, difference };
}
