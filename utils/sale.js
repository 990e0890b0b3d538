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

/**
 * Returns the request that stores a paid sale.
 * @returns {Schemas['SaleInput']}
 */
export function buildSale({ id, storeId, lines, taxIncluded, payment, cashierMembershipId }) {
  return {
    id,
    storeId,
    lines: lines.map(({ productId, qty, price, taxRate }) => ({ productId, qty, price, taxRate })),
    total: getLinesTotal(lines, taxIncluded),
    taxIncluded,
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
    change: sale.tendered === undefined ? undefined : sale.tendered - sale.total,
  };
}
