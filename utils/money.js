import { parseScaled, prorate } from './decimal';

/** The largest amount in minor units, as in the API's Amount schema. */
export const MAX_AMOUNT = 99_999_999_999;

/** Parses typed text into minor units, or returns null. */
export function parseAmount(text, exponent) {
  const amount = parseScaled(text, exponent);
  return amount !== null && amount <= MAX_AMOUNT ? amount : null;
}

export function toMajorUnits(amount, exponent) {
  return amount / 10 ** exponent;
}

/** Returns the text that parseAmount reads back as amount. */
export function toAmountText(amount, exponent) {
  return toMajorUnits(amount, exponent).toFixed(exponent);
}

/** Returns the same number of major units in the minor units of toExponent, rounded half up. */
export function convertAmount(amount, fromExponent, toExponent) {
  return prorate(amount, 10 ** toExponent, 10 ** fromExponent);
}

/** Applies a keypad key to an amount, filling minor units from the right. */
export function applyAmountKey(amount, key) {
  const nextAmount = key === 'backspace' ? Math.floor(amount / 10) : Number(`${amount}${key}`);
  return nextAmount <= MAX_AMOUNT ? nextAmount : amount;
}

const NOTE_MULTIPLES = [1, 5, 10, 20, 50, 100];
const QUICK_AMOUNT_COUNT = 3;

/** Returns the round amounts above total that a customer is likely to hand over. */
export function listQuickAmounts(total, exponent) {
  // The smallest step is one major unit, or more where prices have many digits.
  const step = 10 ** Math.max(exponent, String(total).length - 2);
  const amounts = NOTE_MULTIPLES.map((multiple) => Math.ceil(total / (step * multiple)) * step * multiple);
  return [...new Set(amounts)].filter((amount) => amount > total && amount <= MAX_AMOUNT).slice(0, QUICK_AMOUNT_COUNT);
}
