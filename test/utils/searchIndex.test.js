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
