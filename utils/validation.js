import { string } from 'yup';

import { parseAmount } from './money';
import { parseQuantity } from './quantity';
import { parseRate } from './rate';

// Each message is a translation key, which FormField resolves. The limits are those of openapi.yaml.

export function createTextRule(maxLength) {
  return string().trim().max(maxLength, 'validation.tooLong');
}

export function createNameRule() {
  return createTextRule(200).required('validation.required');
}

/** Accepts empty text; chain `.required('validation.required')` to refuse it. */
export function createAmountRule(exponent) {
  const message = exponent === 0 ? 'validation.wholeNumber' : 'validation.amount';
  return string()
    .trim()
    .test('amount', message, (text) => !text || parseAmount(text, exponent) !== null);
}

/** Accepts empty text; chain `.required('validation.required')` to refuse it. */
export function createQuantityRule(unit) {
  const message = unit === 'pcs' ? 'validation.wholeNumber' : 'validation.quantity';
  return string()
    .trim()
    .test('quantity', message, (text) => !text || parseQuantity(text, unit) !== null);
}

/** Accepts empty text; chain `.required('validation.required')` to refuse it. */
export function createRateRule() {
  return string()
    .trim()
    .test('rate', 'validation.rate', (text) => !text || parseRate(text) !== null);
}

export function createNoteRule() {
  return createTextRule(500);
}
