import { sumBy } from './decimal';
import { convertAmount } from './money';
import { splitPayment } from './sale';

/** @import { Schemas } from '../api/types' */

export const EMPTY_SHIFT_TOTALS = { saleCount: 0, cashSales: 0, cardSales: 0, cashRefunds: 0, cardRefunds: 0 };

const AMOUNT_FIELDS = ['openingCash', 'countedCash', 'cashSales', 'cardSales', 'cashRefunds', 'cardRefunds'];

function applySale(shift, sale, sign) {
  const { cashAmount, cardAmount } = splitPayment(sale);
  // A stored sale has no currencyExponent: the server has converted it.
  const convert = (amount) =>
    convertAmount(amount, sale.currencyExponent ?? shift.currencyExponent, shift.currencyExponent);
  return {
    ...shift,
    saleCount: shift.saleCount + sign,
    cashSales: shift.cashSales + sign * convert(cashAmount),
    cardSales: shift.cardSales + sign * convert(cardAmount),
  };
}

export const addSaleToShift = (shift, sale) => applySale(shift, sale, 1);
export const removeSaleFromShift = (shift, sale) => applySale(shift, sale, -1);

export function addRefundToShift(shift, { method, total }) {
  const field = method === 'cash' ? 'cashRefunds' : 'cardRefunds';
  return { ...shift, [field]: shift[field] + total };
}

/** Returns shift with its amounts in the minor units of currencyExponent, which changes when the currency is corrected. */
export function convertShift(shift, currencyExponent) {
  const convert = (amount) => amount && convertAmount(amount, shift.currencyExponent, currencyExponent);
  return {
    ...shift,
    ...Object.fromEntries(AMOUNT_FIELDS.map((field) => [field, convert(shift[field])])),
    currencyExponent,
    cashMovements: shift.cashMovements.map((movement) => ({ ...movement, amount: convert(movement.amount) })),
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
