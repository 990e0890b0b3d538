import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { array, object } from 'yup';

import { getDefaultCountry, phoneRule } from '../../components/PhoneField';
import { convertAmount } from '../../utils/money';
import { addLine, createEditableLine } from '../../utils/orders';
import { parsePhone } from '../../utils/phone';
import { createNameRule } from '../../utils/validation';

/** @import { Schemas } from '../../api/types' */

export const orderSchema = object({
  customerName: createNameRule(),
  phone: phoneRule,
  lines: array().min(1, 'orders.editor.linesRequired'),
});

/** Returns the form's values for order, or for a new order in defaultStoreId. currencyExponent is that of the prices. */
export function toFormValues(order, defaultStoreId, currencyExponent) {
  const phone = order?.customerPhone ?? '';
  const parsedPhone = parsePhoneNumberFromString(phone);
  return {
    storeId: order?.storeId ?? defaultStoreId,
    customerName: order?.customerName ?? '',
    phone: parsedPhone?.country ? parsedPhone.formatNational() : phone,
    country: parsedPhone?.country ?? getDefaultCountry(),
    isPickup: order?.isPickup ?? true,
    lines: order?.lines.map(createEditableLine).reduce(addLine, []) ?? [],
    currencyExponent,
  };
}

/** Returns values with the prices in the minor units of currencyExponent, which changes when the currency is corrected. */
export function convertFormValues(values, currencyExponent) {
  if (values.currencyExponent === currencyExponent) {
    return values;
  }
  const convertLine = (line) =>
    createEditableLine({ ...line, price: convertAmount(line.price, values.currencyExponent, currencyExponent) });
  return { ...values, lines: values.lines.map(convertLine).reduce(addLine, []), currencyExponent };
}

/** @returns {Schemas['OrderUpdate']} */
export function toOrderContent({ customerName, phone, country, isPickup, lines, currencyExponent }) {
  return {
    customerName: customerName.trim(),
    customerPhone: parsePhone(phone, country) ?? undefined,
    isPickup,
    lines: lines.map(({ productId, qty, price }) => ({ productId, qty, price })),
    currencyExponent,
  };
}
