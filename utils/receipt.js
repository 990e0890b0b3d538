import { normalizeBarcode } from './barcode';
import { sumBy, toThousandths } from './decimal';
import { multiplyPrice } from './pricing';
import { addQuantities } from './quantity';

export const EMPTY_RECEIPT = { supplier: '', supplierDocNo: '', lines: [], warnings: [] };

/** Identifies the line of a product, or of a barcode that no product has. It accepts a line or an operation. */
export function getLineKey({ productId, barcode }) {
  return productId ?? `barcode/${normalizeBarcode(barcode)}`;
}

function createEmptyLine({ productId, barcode }, getProduct) {
  if (!productId) {
    const normalized = normalizeBarcode(barcode);
    return { barcode: normalized, name: normalized, unit: 'pcs', scannedQty: 0, unitCost: 0 };
  }
  // The product may have been deleted since the operation was queued; the server still knows it.
  const { name = '', unit = 'pcs', purchasePrice = 0 } = getProduct(productId) ?? {};
  return { productId, name, unit, scannedQty: 0, unitCost: purchasePrice };
}

/** Merges the fields from getChanges into the line that operation names, which is appended when missing. */
function updateLine(lines, operation, getProduct, getChanges) {
  const key = getLineKey(operation);
  const existing = lines.find((line) => getLineKey(line) === key);
  const line = existing ?? createEmptyLine(operation, getProduct);
  const updated = { ...line, ...getChanges(line) };
  return existing ? lines.map((other) => (other === existing ? updated : other)) : [...lines, updated];
}

function resolveBarcode(lines, operation, getProduct) {
  const source = lines.find((line) => line.barcode === normalizeBarcode(operation.barcode));
  if (!source) {
    return lines;
  }
  const otherLines = lines.filter((line) => line !== source);
  return updateLine(otherLines, operation, getProduct, (target) => ({
    scannedQty: addQuantities(target.scannedQty, source.scannedQty),
    expectedQty: target.expectedQty ?? source.expectedQty,
    unitCost: source.unitCost || target.unitCost,
  }));
}

function editLines(lines, operation, getProduct) {
  switch (operation.type) {
    case 'addQty':
      return updateLine(lines, operation, getProduct, (line) => ({
        scannedQty: Math.max(addQuantities(line.scannedQty, operation.qtyDelta), 0),
      }));
    case 'setLine':
      return updateLine(lines, operation, getProduct, (line) => ({
        expectedQty: operation.expectedQty ?? (operation.clearsExpectedQty ? undefined : line.expectedQty),
        unitCost: operation.unitCost ?? line.unitCost,
      }));
    case 'removeLine':
      return lines.filter((line) => getLineKey(line) !== getLineKey(operation));
    case 'resolveBarcode':
      return resolveBarcode(lines, operation, getProduct);
    default:
      throw new Error(`Unknown receipt operation type ${operation.type}`);
  }
}

/** Returns receipt after one edit. It mirrors the server's receipt/edit.go. */
export function applyReceiptOperation(receipt, operation, getProduct) {
  if (operation.type === 'setHeader') {
    const { supplier = receipt.supplier, supplierDocNo = receipt.supplierDocNo } = operation;
    return { ...receipt, supplier: supplier.trim(), supplierDocNo: supplierDocNo.trim() };
  }
  return { ...receipt, lines: editLines(receipt.lines, operation, getProduct) };
}

/** Returns the scanned quantity minus the expected one, or 0 when none is expected. */
export function getMismatch({ scannedQty, expectedQty = scannedQty }) {
  return addQuantities(scannedQty, -expectedQty);
}

export function listMismatchedLines(lines) {
  return lines.filter((line) => getMismatch(line) !== 0);
}

export function getTotalCost(lines) {
  return sumBy(lines, (line) => multiplyPrice(line.scannedQty, line.unitCost));
}

/** Sums the lines that have an expected quantity. `fraction` ignores a surplus, which fills no other line's shortage. */
export function getReceiptProgress(lines) {
  const expectedLines = lines.filter((line) => line.expectedQty !== undefined);
  const sumQuantities = (getQty) => sumBy(expectedLines, (line) => toThousandths(getQty(line))) / 1000;
  const expectedQty = sumQuantities((line) => line.expectedQty);
  return {
    scannedQty: sumQuantities((line) => line.scannedQty),
    expectedQty,
    fraction: expectedQty && sumQuantities((line) => Math.min(line.scannedQty, line.expectedQty)) / expectedQty,
  };
}

/** Returns the lines that keep a receipt from being posted. Posting drops an unknown barcode with a quantity of 0. */
export function listUnresolvedLines(lines) {
  return lines.filter((line) => !line.productId && line.scannedQty > 0);
}

/** Returns `{ productId, count }` for printing labels: one for each piece, and one for a measured product. */
export function listLabelLines(lines) {
  return lines.map(({ productId, unit, scannedQty }) => ({ productId, count: unit === 'pcs' ? scannedQty : 1 }));
}
