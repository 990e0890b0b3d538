import { parseScaled, toThousandths } from './decimal';

/** The largest quantity, as in the API's Quantity schema. */
export const MAX_QUANTITY = 999_999.999;

/** Parses typed text into a quantity of unit, or returns null. Pieces are whole. */
export function parseQuantity(text, unit) {
  const fractionDigits = unit === 'pcs' ? 0 : 3;
  const scaled = parseScaled(text, fractionDigits);
  if (scaled === null) {
    return null;
  }
  const quantity = scaled / 10 ** fractionDigits;
  return quantity <= MAX_QUANTITY ? quantity : null;
}

/** Adds without the float error that the API would refuse: 0.1 + 0.2 is 0.3. */
export function addQuantities(first, second) {
  return (toThousandths(first) + toThousandths(second)) / 1000;
}
