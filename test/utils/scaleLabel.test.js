import { multiplyPrice } from '../../utils/pricing';
import { createProductIndex } from '../../utils/productIndex';
import { fitAmount, resolveBarcode } from '../../utils/scaleLabel';
import { buildProduct } from '../support/builders';

const LABEL = '2100001027506';
const WEIGHT_LAYOUT = [{ prefix: '21', content: 'weight' }];
const PRICE_LAYOUT = [{ prefix: '21', content: 'price' }];
const cheese = buildProduct({ name: 'Cheese', sku: '00001', unit: 'kg', salePrice: 1000 });

const resolveIn = (products, scaleLabels, barcode = LABEL) =>
  resolveBarcode(barcode, createProductIndex(products), scaleLabels);

test('2100001027506 in the weight layout is 2.750 kg of item 00001', () => {
  expect(resolveIn([cheese], WEIGHT_LAYOUT)).toEqual({ product: cheese, qty: 2.75 });
});

test.each([{ sku: '1' }, { sku: '', barcodes: ['00001'] }])('the item code 00001 finds a product with %j', (codes) => {
  const product = { ...cheese, ...codes };

  expect(resolveIn([product], WEIGHT_LAYOUT).product).toBe(product);
});

test('an exact barcode wins over the label', () => {
  const exactProduct = buildProduct({ barcodes: [LABEL] });

  expect(resolveIn([cheese, exactProduct], WEIGHT_LAYOUT)).toEqual({ product: exactProduct });
});

test('a prefix that is not configured is no label', () => {
  expect(resolveIn([cheese], [{ prefix: '22', content: 'weight' }])).toBeNull();
});

test('a wrong check digit is no label', () => {
  expect(resolveIn([cheese], WEIGHT_LAYOUT, '2100001027507')).toBeNull();
});

test('a weight label does not sell a fraction of a piece', () => {
  expect(resolveIn([{ ...cheese, unit: 'pcs' }], WEIGHT_LAYOUT)).toBeNull();
});

test('a price label gives the weight at the catalog price', () => {
  expect(resolveIn([cheese], PRICE_LAYOUT)).toEqual({ product: cheese, qty: 2.75, price: 1000 });
});

test('a price label for a piece is its price', () => {
  expect(resolveIn([{ ...cheese, unit: 'pcs' }], PRICE_LAYOUT)).toMatchObject({ qty: 1, price: 2750 });
});

test.each([1, 380, 2999, 89_900, 99_999_999])('a price label charges exactly its price at %i per kg', (unitPrice) => {
  const amounts = [...Array.from({ length: 1000 }, (_, index) => 1 + index * 97), 99_999];

  const chargedAmounts = amounts
    .map((amount) => fitAmount(amount, unitPrice))
    .map(({ qty, price }) => multiplyPrice(qty, price));

  expect(chargedAmounts).toEqual(amounts);
});
