import vectors from '../../server/test/vectors/refunds.json';
import { addQuantities } from '../../utils/quantity';
import { buildRefundLines, priceRefundLine } from '../../utils/refunds';

test.each(vectors)('refunds like the server: $name', ({ line, refunds }) => {
  let refundedQty = 0;
  for (const { qty, expected } of refunds) {
    expect(priceRefundLine({ ...line, refundedQty }, qty)).toEqual(expected);
    refundedQty = addQuantities(refundedQty, qty);
  }
});

test('a chosen quantity is capped at what is left to refund', () => {
  const sale = { lines: [{ lineNumber: 1, qty: 3, refundedQty: 2, tax: 0, total: 900 }] };

  expect(buildRefundLines(sale, { 1: 2 })).toMatchObject([{ refundQty: 1, refundTotal: 300 }]);
});

test('a fully refunded line is not offered', () => {
  const sale = { lines: [{ lineNumber: 1, qty: 0.3, refundedQty: 0.3, tax: 0, total: 900 }] };

  expect(buildRefundLines(sale, {})).toEqual([]);
});
