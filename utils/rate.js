import { parseScaled } from './decimal';

/** The largest percentage, as in the API's TaxRate schema. */
const MAX_RATE = 100;

/** Parses typed text into a percentage from 0 to 100 with at most three fraction digits, or returns null. */
export function parseRate(text) {
  const thousandths = parseScaled(text, 3);
  if (thousandths === null) {
    return null;
  }
  const rate = thousandths / 1000;
  return rate <= MAX_RATE ? rate : null;
}
