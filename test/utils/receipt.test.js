import {
  applyReceiptOperation,
  EMPTY_RECEIPT,
  getReceiptProgress,
  getTotalCost,
  listLabelLines,
  listMismatchedLines,
} from '../../utils/receipt';

const getProduct = () => ({ name: 'Milk', unit: 'l', purchasePrice: 80 });
const buildLines = (...operations) =>
  operations.reduce((receipt, operation) => applyReceiptOperation(receipt, operation, getProduct), EMPTY_RECEIPT).lines;
const addMilk = (qtyDelta) => ({ type: 'addQty', productId: 'milk', qtyDelta });
const setMilk = (fields) => ({ type: 'setLine', productId: 'milk', ...fields });

test('a new line costs the purchase price', () => {
  expect(buildLines(addMilk(1))).toEqual([{ productId: 'milk', name: 'Milk', unit: 'l', scannedQty: 1, unitCost: 80 }]);
});

test('quantities add without float error', () => {
  expect(buildLines(addMilk(0.1), addMilk(0.2))).toMatchObject([{ scannedQty: 0.3 }]);
});

test('the scanned quantity stops at 0', () => {
  expect(buildLines(addMilk(1), addMilk(-3))).toMatchObject([{ scannedQty: 0 }]);
});

test('setting the cost keeps the expected quantity', () => {
  expect(buildLines(setMilk({ expectedQty: 4 }), setMilk({ unitCost: 0 }))).toMatchObject([
    { expectedQty: 4, unitCost: 0 },
  ]);
});

test('an expected quantity can be cleared', () => {
  expect(listMismatchedLines(buildLines(setMilk({ expectedQty: 4 }), setMilk({ clearsExpectedQty: true })))).toEqual(
    [],
  );
});

test('a line that was expected but never scanned is a mismatch', () => {
  expect(listMismatchedLines(buildLines(setMilk({ expectedQty: 4 })))).toHaveLength(1);
});

test('an unknown UPC-A and its EAN-13 share a line', () => {
  const scans = ['036000291452', '0036000291452'].map((barcode) => ({ type: 'addQty', barcode, qtyDelta: 1 }));

  expect(buildLines(...scans)).toMatchObject([{ barcode: '0036000291452', scannedQty: 2 }]);
});

test("resolving a barcode merges its quantity, cost and expected quantity into the product's line", () => {
  const lines = buildLines(
    addMilk(1),
    { type: 'addQty', barcode: 'X1', qtyDelta: 2 },
    { type: 'setLine', barcode: 'X1', unitCost: 95, expectedQty: 3 },
    { type: 'resolveBarcode', barcode: 'X1', productId: 'milk' },
  );

  expect(lines).toMatchObject([{ productId: 'milk', scannedQty: 3, unitCost: 95, expectedQty: 3 }]);
});

test('resolving a barcode without a line changes nothing', () => {
  expect(buildLines({ type: 'resolveBarcode', barcode: 'X1', productId: 'milk' })).toEqual([]);
});

test('the total rounds each line half up', () => {
  expect(getTotalCost([{ scannedQty: 0.575, unitCost: 380 }])).toBe(219);
});

test("one line's surplus does not fill another's shortage", () => {
  const lines = [{ scannedQty: 10, expectedQty: 5 }, { scannedQty: 0, expectedQty: 5 }, { scannedQty: 7 }];

  expect(getReceiptProgress(lines)).toEqual({ scannedQty: 10, expectedQty: 10, fraction: 0.5 });
});

test('a measured product gets one label', () => {
  expect(listLabelLines(buildLines(addMilk(12.5)))).toEqual([{ productId: 'milk', count: 1 }]);
});
