import { addQuantities } from './quantity';

export const EMPTY_STOCK_COUNT = { scope: 'partial', lines: [] };

function addQty(lines, { productId, qtyDelta }, getProduct) {
  const existing = lines.find((line) => line.productId === productId);
  const countedQty = Math.max(addQuantities(existing?.countedQty ?? 0, qtyDelta), 0);
  if (existing) {
    return lines.map((line) => (line === existing ? { ...line, countedQty } : line));
  }
  // The product may have been deleted since the operation was queued; the server still knows it.
  const { name = '', unit = 'pcs' } = getProduct(productId) ?? {};
  return [...lines, { productId, name, unit, isCounted: true, countedQty }];
}

/** Returns count after one edit. It mirrors the server's stockcount/edit.go; only the server knows the differences. */
export function applyStockCountOperation(count, operation, getProduct) {
  switch (operation.type) {
    case 'setHeader':
      return { ...count, scope: operation.scope ?? count.scope };
    case 'addQty':
      return { ...count, lines: addQty(count.lines, operation, getProduct) };
    case 'removeLine':
      return { ...count, lines: count.lines.filter((line) => line.productId !== operation.productId) };
    default:
      throw new Error(`Unknown stock count operation type ${operation.type}`);
  }
}

/** Leaves out the products that a full count would set to 0, which can be the whole catalog. */
export function omitUncountedLines(count) {
  return { ...count, lines: count.lines.filter((line) => line.isCounted) };
}

export function getDifference({ countedQty, expectedQty }) {
  return addQuantities(countedQty, -expectedQty);
}

/** Groups the server's lines for review. Differences are sorted by the size of their value, largest first. */
export function groupCountLines(lines) {
  const differences = lines
    .filter((line) => getDifference(line) !== 0)
    .sort((first, second) => Math.abs(second.differenceValue) - Math.abs(first.differenceValue));
  return {
    differences,
    uncounted: differences.filter((line) => !line.isCounted),
    matching: lines.filter((line) => getDifference(line) === 0),
  };
}
