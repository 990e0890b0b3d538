import { createProductIndex } from '../../utils/productIndex';
import { buildProduct } from '../support/builders';

const coffee = buildProduct({ name: 'Café molido', sku: 'CF-250', barcodes: ['4006381333931'] });
const apples = buildProduct({ name: 'Apples' });

test.each(['cafe', 'CAFÉ', 'molido caf', 'cf-2', '400638'])('%j finds the coffee', (query) => {
  expect(createProductIndex([coffee, apples]).search(query)).toEqual([coffee]);
});

test('the middle of a barcode is no match', () => {
  expect(createProductIndex([coffee]).search('638133')).toEqual([]);
});

test.each([
  ['036000291452', '0036000291452'],
  ['0036000291452', '036000291452'],
])('%s is found by scanning %s', (stored, scanned) => {
  const tissues = buildProduct({ barcodes: [stored] });

  expect(createProductIndex([tissues]).findByBarcode(scanned)).toBe(tissues);
});

test('an added product takes its position by name', () => {
  const index = createProductIndex([coffee, apples]);
  const bread = buildProduct({ name: 'Bread' });

  index.add(bread);

  expect(index.search('')).toEqual([apples, bread, coffee]);
});

test('removing a product keeps a barcode that has moved to another', () => {
  const index = createProductIndex([coffee]);
  const successor = buildProduct({ barcodes: coffee.barcodes });
  index.add(successor);

  index.remove(coffee);

  expect(index.findByBarcode(coffee.barcodes[0])).toBe(successor);
});
