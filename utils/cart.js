import { sumBy } from './decimal';
import { allocateDiscount, getDiscount } from './discount';
import { convertAmount } from './money';
import { getTaxRate, multiplyPrice, priceLine } from './pricing';

/** The most lines of a sale, as in the API's SaleInput schema. */
export const MAX_LINE_COUNT = 5000;

/** Returns a line for product. Its `qty` or `price` is undefined when the cashier has to enter it. */
export function buildProductLine(product, organization) {
  return {
    productId: product.id,
    name: product.name,
    unit: product.unit,
    qty: product.unit === 'pcs' ? 1 : undefined,
    price: product.asksPrice ? undefined : product.salePrice,
    taxRate: getTaxRate(product, organization),
  };
}

/** Returns a line, still without a price, for a barcode that no product has. The server names it alike. */
export function buildUnknownLine(barcode, organization) {
  return { barcode, name: barcode, unit: 'pcs', qty: 1, taxRate: organization.defaultTaxRate };
}

export function hasDiscountRules(cart) {
  return Boolean(cart.discountRule) || cart.lines.some((line) => line.discountRule);
}

/**
 * Returns cart with its amounts in the minor units of currencyExponent, converted as the server converts
 * prices when the owner corrects the currency. A cart that already has that exponent is returned as it is.
 */
export function convertCart(cart, currencyExponent) {
  if (cart.currencyExponent === currencyExponent) {
    return cart;
  }
  const convert = (amount) => convertAmount(amount, cart.currencyExponent, currencyExponent);
  const convertRule = (rule) => (rule?.type === 'amount' ? { ...rule, value: convert(rule.value) } : rule);
  return {
    ...cart,
    currencyExponent,
    discountRule: convertRule(cart.discountRule),
    lines: cart.lines.map((line) => ({
      ...line,
      price: convert(line.price),
      discountRule: convertRule(line.discountRule),
    })),
  };
}

/**
 * Returns the cart's figures, and `saleLines` in which `discount` is the line's own discount plus its share of
 * the cart's. `discountBase` is what the cart's discount applies to. Without canDiscount no discount applies.
 */
export function priceCart({ lines, discountRule }, { taxIncluded, canDiscount }) {
  const applyRule = (rule, amount) => (canDiscount ? getDiscount(rule, amount) : 0);
  const amounts = lines.map((line) => multiplyPrice(line.qty, line.price));
  const lineDiscounts = lines.map((line, index) => applyRule(line.discountRule, amounts[index]));
  const remainders = amounts.map((amount, index) => amount - lineDiscounts[index]);
  const discountBase = sumBy(remainders, (amount) => amount);
  const shares = allocateDiscount(applyRule(discountRule, discountBase), remainders);
  const saleLines = lines.map((line, index) => ({ ...line, discount: lineDiscounts[index] + shares[index] }));
  const prices = saleLines.map((line) => priceLine(line, taxIncluded));

  return {
    saleLines,
    discountBase,
    subtotal: sumBy(amounts, (amount) => amount),
    discount: sumBy(saleLines, (line) => line.discount),
    tax: sumBy(prices, ({ tax }) => tax),
    total: sumBy(prices, ({ total }) => total),
  };
}
