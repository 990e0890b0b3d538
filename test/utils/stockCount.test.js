import { applyStockCountOperation, EMPTY_STOCK_COUNT, groupCountLines } from '../../utils/stockCount';

const getProduct = () => ({ name: 'Milk', unit: 'pcs' });
const buildLines = (...operations) =>
  operations.reduce((count, operation) => applyStockCountOperation(count, operation, getProduct), EMPTY_STOCK_COUNT)
    .lines;
const addMilk = (qtyDelta) => ({ type: 'addQty', productId: 'milk', qtyDelta });

test('a product can be counted as 0', () => {
  expect(buildLines(addMilk(0))).toMatchObject([{ isCounted: true, countedQty: 0 }]);
});

test('a removed line is counted again from 0', () => {
  expect(buildLines(addMilk(5), { type: 'removeLine', productId: 'milk' }, addMilk(1))).toMatchObject([
    { countedQty: 1 },
  ]);
});

test('differences are sorted by the size of their value', () => {
  const lines = [
    { name: 'surplus', countedQty: 2, expectedQty: 1, differenceValue: 100 },
    { name: 'matching', countedQty: 1, expectedQty: 1, differenceValue: 0 },
    { name: 'missing', countedQty: 0, expectedQty: 1, differenceValue: -900 },
  ];

  expect(groupCountLines(lines).differences.map(({ name }) => name)).toEqual(['missing', 'surplus']);
});
