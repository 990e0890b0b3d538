/**
 * Parses typed text such as "2,50" or "2.5" into an integer count of 10^-fractionDigits.
 * Returns null for anything else. Grouping separators are refused, because "1,000" is ambiguous.
 */
export function parseScaled(text, fractionDigits) {
  const match = /^(\d{0,12})(?:[.,](\d*))?$/.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, whole, fraction = ''] = match;
  if (whole + fraction === '' || fraction.length > fractionDigits) {
    return null;
  }
  return Number(whole + fraction.padEnd(fractionDigits, '0'));
}

/** Converts a quantity or rate, which has at most three fraction digits, to an exact integer. */
export function toThousandths(value) {
  return Math.round(value * 1000);
}

/** Returns amount × numerator ÷ denominator for non-negative integers, rounded half up. */
export function prorate(amount, numerator, denominator) {
  // The product can exceed Number.MAX_SAFE_INTEGER.
  const doubledProduct = 2n * BigInt(amount) * BigInt(numerator);
  return Number((doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator)));
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
