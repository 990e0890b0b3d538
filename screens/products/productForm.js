import { object, string } from 'yup';

import { isBarcode } from '../../utils/barcode';
import { parseAmount, toAmountText } from '../../utils/money';
import { parseQuantity } from '../../utils/quantity';
import { parseRate } from '../../utils/rate';
import {
  createAmountRule,
  createNameRule,
  createQuantityRule,
  createRateRule,
  createTextRule,
} from '../../utils/validation';

/** @import { Schemas } from '../../api/types' */

export const MAX_BARCODE_COUNT = 20;

export const categoryRule = createTextRule(100);

export function createProductSchema(exponent) {
  return object({
    name: createNameRule(),
    sku: createTextRule(64),
    newBarcode: string()
      .trim()
      .test('barcode', 'validation.barcode', (text) => !text || isBarcode(text)),
    category: categoryRule,
    taxRate: createRateRule(),
    salePrice: createAmountRule(exponent).when('asksPrice', {
      is: false,
      then: (rule) => rule.required('validation.required'),
    }),
    purchasePrice: createAmountRule(exponent),
    minStock: string().when(['unit', 'tracksStock'], ([unit, tracksStock]) =>
      tracksStock ? createQuantityRule(unit) : string(),
    ),
  });
}

/**
 * Returns the form's values for product, or for a new product with an optional barcode and salePrice.
 * `photo` is `{ photoId }` for the stored photo, `{ uri, formPart }` for a newly picked one, or null.
 */
export function toFormValues(product, exponent, { barcode, salePrice = product?.salePrice }) {
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    barcodes: product?.barcodes ?? (barcode ? [barcode] : []),
    newBarcode: '',
    salePrice: salePrice === undefined ? '' : toAmountText(salePrice, exponent),
    purchasePrice: product?.purchasePrice ? toAmountText(product.purchasePrice, exponent) : '',
    unit: product?.unit ?? 'pcs',
    minStock: product?.minStock ? String(product.minStock) : '',
    active: product?.active ?? true,
    category: product?.category ?? '',
    taxRate: product?.taxRate?.toString() ?? '',
    asksPrice: product?.asksPrice ?? false,
    tracksStock: product?.tracksStock ?? true,
    photo: product?.photoId ? { photoId: product.photoId } : null,
  };
}

/** @returns {Schemas['ProductInput']} */
export function toProductInput({ newBarcode, photo, ...values }, exponent) {
  return {
    ...values,
    // A barcode that was typed but not added to the list is meant to be saved too.
    barcodes: [...values.barcodes, newBarcode.trim()].filter(Boolean),
    salePrice: parseAmount(values.salePrice, exponent) ?? 0,
    category: values.category.trim(),
    taxRate: parseRate(values.taxRate) ?? undefined,
    purchasePrice: parseAmount(values.purchasePrice, exponent) ?? 0,
    minStock: parseQuantity(values.minStock, values.unit) ?? 0,
  };
}

/** Returns the fields of toProductInput in which values differ from any entry of earlierValues. */
export function toProductChanges(values, earlierValues, exponent) {
  const earlierInputs = earlierValues.map((entry) => toProductInput(entry, exponent));
  const isChanged = ([field, value]) =>
    earlierInputs.some((input) => JSON.stringify(value) !== JSON.stringify(input[field]));
  return Object.fromEntries(Object.entries(toProductInput(values, exponent)).filter(isChanged));
}
