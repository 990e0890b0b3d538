import { createProductIndex } from '../../utils/productIndex';
import { buildProduct } from '../support/builders';

const coffee = buildProduct({ name: 'Café molido', sku: 'CF-250', barcodes: ['4006381333931'] });

test.each([
  ['036000291452', '0036000291452'],
  ['0036000291452', '036000291452'],
])('%s is found by scanning %s', (stored, scanned) => {
  const tissues = buildProduct({ barcodes: [stored] });

  expect(createProductIndex([tissues]).findByBarcode(scanned)).toBe(tissues);
});

test('a product is no longer found by its previous SKU', () => {
  const index = createProductIndex([coffee]);

  index.update([{ previous: coffee, next: { ...coffee, sku: 'CF-500' } }]);

  expect(index.findBySku('CF-250')).toBeUndefined();
});

test('removing a product keeps a barcode that has moved to another', () => {
  const index = createProductIndex([coffee]);
  const successor = buildProduct({ barcodes: coffee.barcodes });

  index.update([{ next: successor }, { previous: coffee }]);

  expect(index.findByBarcode(coffee.barcodes[0])).toBe(successor);
});
