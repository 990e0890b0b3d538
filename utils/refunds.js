import { prorate, sumBy, toThousandths } from './decimal';
import { addQuantities } from './quantity';

export function getRefundableQty(line) {
  return addQuantities(line.qty, -line.refundedQty);
}

export function listRefundableLines(sale) {
  return sale.lines.filter((line) => getRefundableQty(line) > 0);
}

/**
 * Returns what refunding qty more of a sale's line pays back. Each amount is a difference of cumulative shares,
 * so partial refunds add up to what was paid. The server must agree: see server/test/vectors/refunds.json.
 */
export function priceRefundLine(line, qty) {
  const getShare = (amount, shareQty) => prorate(amount, toThousandths(shareQty), toThousandths(line.qty));
  const getRefund = (amount) =>
    getShare(amount, addQuantities(line.refundedQty, qty)) - getShare(amount, line.refundedQty);
  return { tax: getRefund(line.tax), total: getRefund(line.total) };
}

/**
 * Returns the refundable lines of sale with their chosen `refundQty` and its `refundTotal`. A quantity is
 * capped at what is left, which a colleague's refund may have lowered since it was chosen.
 */
export function buildRefundLines(sale, quantitiesByLineNumber) {
  return listRefundableLines(sale).map((line) => {
    const refundQty = Math.min(quantitiesByLineNumber[line.lineNumber] ?? 0, getRefundableQty(line));
    return { ...line, refundQty, refundTotal: priceRefundLine(line, refundQty).total };
  });
}

/** Returns the quantitiesByLineNumber that refunds everything that is left of sale. */
export function getRefundableQuantities(sale) {
  return Object.fromEntries(sale.lines.map((line) => [line.lineNumber, getRefundableQty(line)]));
}

export function sumRefunds(refunds) {
  return sumBy(refunds, (refund) => refund.total);
}
