import { getAdjustmentDelta, getStockStatus, groupBySupplier, listShortages, sumStockValue } from '../../utils/stock';
import { buildProduct } from '../support/builders';

test.each([
  [5, true, 'normal'],
  [4.999, true, 'low'],
  [-1, true, 'negative'],
  [0, false, 'normal'],
  [-1, false, 'negative'],
])('with a minimum of 5, a quantity of %p and active %p is %s', (quantity, active, expected) => {
  expect(getStockStatus(buildProduct({ minStock: 5, active }), quantity)).toBe(expected);
});

describe('listShortages', () => {
  test('lists a product once for each store in which it is low', () => {
    const quantities = { first: 1, second: 9, third: 0 };

    const shortages = listShortages([buildProduct({ minStock: 5 })], Object.keys(quantities), (id) => quantities[id]);

    expect(shortages.map(({ storeId }) => storeId)).toEqual(['first', 'third']);
  });

  test('lists an inactive product as negative but not as low', () => {
    const shortages = listShortages([buildProduct({ active: false })], ['store'], () => -1);

    expect(shortages).toMatchObject([{ isLow: false, isNegative: true }]);
  });

  test('omits a product that does not track stock', () => {
    expect(listShortages([buildProduct({ tracksStock: false })], ['store'], () => -1)).toEqual([]);
  });
});

describe('sumStockValue', () => {
  test.each([
    ['rounds a weight like a sale line', { purchasePrice: 380 }, 0.575, 219],
    ['counts a negative quantity as 0', {}, -3, 0],
    ['omits a product that does not track stock', { tracksStock: false }, 3, 0],
  ])('%s', (_, fields, quantity, expected) => {
    expect(sumStockValue([buildProduct(fields)], ['store'], () => quantity)).toBe(expected);
  });
});

test.each([
  ['damaged', 'add', -3],
  ['correction', 'remove', -3],
  ['correction', 'add', 3],
])('an adjustment of 3 with reason %s and direction %s changes stock by %p', (reason, direction, expected) => {
  expect(getAdjustmentDelta({ reason, direction, qty: 3 })).toBe(expected);
});

test('the group without a supplier is last', () => {
  const groups = groupBySupplier([{ supplier: '' }, { supplier: 'Dairy' }, { supplier: 'Dairy' }]);

  expect(groups.map(({ supplier, items }) => [supplier, items.length])).toEqual([
    ['Dairy', 2],
    ['', 1],
  ]);
});
