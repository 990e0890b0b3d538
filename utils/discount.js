import { prorate, sumBy, toThousandths } from './decimal';

/**
 * Returns what a `{ type: 'percent' | 'amount', value }` rule takes off amount, which is at most amount.
 * Without a rule it returns 0.
 */
export function getDiscount(rule, amount) {
  if (!rule) {
    return 0;
  }
  return rule.type === 'percent'
    ? prorate(amount, toThousandths(rule.value), toThousandths(100))
    : Math.min(rule.value, amount);
}

/**
 * Splits discount, which is at most the sum of amounts, in proportion to amounts. Rounding the running total
 * instead of each share makes the shares add up to discount exactly, with none above its amount.
 */
export function allocateDiscount(discount, amounts) {
  if (discount === 0) {
    return amounts.map(() => 0);
  }
  const totalAmount = sumBy(amounts, (amount) => amount);
  let runningAmount = 0;
  let allocated = 0;
  return amounts.map((amount) => {
    runningAmount += amount;
    const share = prorate(discount, runningAmount, totalAmount) - allocated;
    allocated += share;
    return share;
  });
}
