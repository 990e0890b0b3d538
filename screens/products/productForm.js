import { object, string } from 'yup';

import { isBarcode } from '../../utils/barcode';
import { parseAmount, toAmountText } from '../../utils/money';
import { parseQuantity } from '../../utils/quantity';
import { createAmountRule, createNameRule, createQuantityRule, createTextRule } from '../../utils/validation';

/** @import { Schemas } from '../../api/types' */

export const MAX_BARCODE_COUNT = 20;

export function createProductSchema(exponent) {
  return object({
    name: createNameRule(),
    sku: createTextRule(64),
    newBarcode: string()
      .trim()
      .test('barcode', 'validation.barcode', (text) => !text || isBarcode(text)),
    salePrice: createAmountRule(exponent).required('validation.required'),
    purchasePrice: createAmountRule(exponent),
    minStock: string().when('unit', ([unit]) => createQuantityRule(unit)),
  });
}

/** Returns the form's values for product, or for a new product with an optional scanned barcode. */
export function toFormValues(product, exponent, barcode) {
  return {
    name: product?.name ?? '',
    sku: product?.sku ?? '',
    barcodes: product?.barcodes ?? (barcode ? [barcode] : []),
    newBarcode: '',
    salePrice: product ? toAmountText(product.salePrice, exponent) : '',
    purchasePrice: product?.purchasePrice ? toAmountText(product.purchasePrice, exponent) : '',
    unit: product?.unit ?? 'pcs',
    minStock: product?.minStock ? String(product.minStock) : '',
    active: product?.active ?? true,
  };
}

/** @returns {Schemas['ProductInput']} */
export function toProductInput({ newBarcode, ...values }, exponent) {
  return {
    ...values,
    // A barcode that was typed but not added to the list is meant to be saved too.
    barcodes: [...values.barcodes, newBarcode.trim()].filter(Boolean),
    salePrice: parseAmount(values.salePrice, exponent),
    purchasePrice: parseAmount(values.purchasePrice, exponent) ?? 0,
    minStock: parseQuantity(values.minStock, values.unit) ?? 0,
  };
}
