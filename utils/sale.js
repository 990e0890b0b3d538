import { sumBy } from './decimal';
import { priceLine } from './pricing';

/** @import { Schemas } from '../api/types' */

/** Returns the number on the customer's receipt. It is the start of the id, as on the server. */
export function formatSaleNumber(saleId) {
  return `${saleId.slice(0, 4)}-${saleId.slice(4, 13)}`.toUpperCase();
}

export function getLinesTotal(lines, taxIncluded) {
  return sumBy(lines, (line) => priceLine(line, taxIncluded).total);
}

/** Returns the parts of a sale's total that were paid in cash and by card. */
export function splitPayment({ method, total, cardAmount }) {
  const cardPart = { cash: 0, card: total, split: cardAmount }[method];
  return { cashAmount: total - cardPart, cardAmount: cardPart };
}

/** Returns `{ taxRate, tax }` for each rate above 0 among priced lines, lowest rate first. */
export function listTaxesByRate(lines) {
  const taxRates = [...new Set(lines.map((line) => line.taxRate))].filter((taxRate) => taxRate > 0);
  return taxRates
    .sort((first, second) => first - second)
    .map((taxRate) => ({ taxRate, tax: sumBy(lines, (line) => (line.taxRate === taxRate ? line.tax : 0)) }));
}

/**
 * Returns the request that stores a paid sale.
 * @returns {Schemas['SaleInput']}
 */
export function buildSale({ id, storeId, lines, taxIncluded, currencyExponent, payment, cashierMembershipId }) {
  return {
    id,
    storeId,
    lines: lines.map(({ productId, barcode, qty, price, discount, taxRate }) => ({
      productId,
      barcode,
      qty,
      price,
      discount,
      taxRate,
    })),
    total: getLinesTotal(lines, taxIncluded),
    taxIncluded,
    currencyExponent,
    ...payment,
    cashierMembershipId,
    createdAt: new Date().toISOString(),
  };
}

/**
 * Returns what the customer is shown for a sale that may not have reached the server yet,
 * in the shape of a stored sale.
 * @returns {Partial<Schemas['Sale']>}
 */
export function buildSaleSummary(sale, lines) {
  return {
    ...sale,
    number: formatSaleNumber(sale.id),
    lines: lines.map((line, index) => ({ ...line, ...priceLine(line, sale.taxIncluded), lineNumber: index + 1 })),
    change: sale.tendered === undefined ? undefined : sale.tendered - splitPayment(sale).cashAmount,
  };
}
