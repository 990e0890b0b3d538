import { createSearchIndex } from '../../utils/searchIndex';
import { buildProduct } from '../support/builders';

const coffee = buildProduct({ name: 'Café molido', sku: 'CF-250', barcodes: ['4006381333931'] });
const apples = buildProduct({ name: 'Apples' });

test.each(['cafe', 'CAFÉ', 'molido caf', 'cf-2', '400638'])('%j finds the coffee', (query) => {
  expect(createSearchIndex([coffee, apples]).search(query)).toEqual([coffee]);
});

test('the middle of a barcode is no match', () => {
  expect(createSearchIndex([coffee]).search('638133')).toEqual([]);
});

test('every word of the query must match', () => {
  expect(createSearchIndex([coffee]).search('cafe grano')).toEqual([]);
});

test.each(['036000', '0036000'])('%s finds a UPC-A', (query) => {
  const tissues = buildProduct({ barcodes: ['036000291452'] });

  expect(createSearchIndex([tissues]).search(query)).toEqual([tissues]);
});

test('added products take their positions by name', () => {
  const index = createSearchIndex([coffee, apples]);
  const bread = buildProduct({ name: 'Bread' });
  const yogurt = buildProduct({ name: 'Yogurt' });

  index.update([{ next: yogurt }, { next: bread }]);

  expect(index.search('')).toEqual([apples, bread, coffee, yogurt]);
});

test('a renamed product moves to its new position', () => {
  const index = createSearchIndex([coffee, apples]);
  const redApples = { ...apples, name: 'Red apples' };

  index.update([{ previous: apples, next: redApples }]);

  expect(index.search('')).toEqual([coffee, redApples]);
});

test('an added product is found by its code', () => {
  const index = createSearchIndex([apples]);

  index.update([{ next: coffee }]);

  expect(index.search('cf-2')).toEqual([coffee]);
});

test('removing a product keeps the others of the same name', () => {
  const twins = [buildProduct(), buildProduct(), buildProduct()];
  const index = createSearchIndex(twins);

  index.update([{ previous: twins[0] }]);

  expect(index.search('')).toEqual(twins.slice(1));
});

test('limit counts only the products that pass filter', () => {
  const bread = buildProduct({ name: 'Bread' });
  const index = createSearchIndex([coffee, bread, apples]);

  expect(index.search('', { filter: (product) => product !== apples, limit: 1 })).toEqual([bread]);
});

describe('with more products than one step handles', () => {
  const sortedProducts = Array.from({ length: 3000 }, (_, index) => buildProduct({ name: `Item ${1000 + index}` }));
  // 7 and 3000 are coprime, so this is a permutation.
  const products = sortedProducts.map((_, index) => sortedProducts[(index * 7) % 3000]);
  const listNames = (matches) => matches.map(({ name }) => name);

  function createPartialIndex(stepCount) {
    const index = createSearchIndex(products);
    for (let step = 0; step < stepCount; step++) {
      index.runNextStep();
    }
    return index;
  }

  test('one step leaves others pending', () => {
    expect(createPartialIndex(1).hasPendingSteps()).toBe(true);
  });

  test.each([0, 1, 8, 100])('a search after %i steps returns every product by name', (stepCount) => {
    expect(listNames(createPartialIndex(stepCount).search('item'))).toEqual(listNames(sortedProducts));
  });

  test('a change between two steps applies', () => {
    const index = createPartialIndex(1);

    index.update([{ previous: products[0], next: { ...products[0], name: 'Apples' } }]);

    expect(listNames(index.search(''))).toEqual(['Apples', ...listNames(sortedProducts.slice(1))]);
  });

  test('a page of many changes replaces its products', () => {
    const index = createPartialIndex(100);
    const changes = sortedProducts
      .slice(0, 500)
      .map((previous) => ({ previous, next: { ...previous, name: `Old ${previous.name}` } }));

    index.update(changes);

    expect(listNames(index.search(''))).toEqual([
      ...listNames(sortedProducts.slice(500)),
      ...changes.map(({ next }) => next.name),
    ]);
  });
});
