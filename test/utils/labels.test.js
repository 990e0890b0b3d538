import { drawBarcode } from '../../utils/barcodeDrawing';
import { renderLabelSheets, sumLabelCounts, toLabel } from '../../utils/labels';
import { buildProduct } from '../support/builders';

const LABEL = { name: 'Tea', price: '€2.50', barcode: '4006381333931' };
const QUIET_ZONES_WIDTH = 22;

test('names and barcodes are escaped', () => {
  const html = renderLabelSheets([{ ...LABEL, name: '<b>Tea</b>', barcode: '<i>' }]);

  expect(html).not.toMatch(/<b>|<i>/);
});

test('the 22nd label starts a second page', () => {
  expect(renderLabelSheets(Array(22).fill(LABEL)).match(/<section>/g)).toHaveLength(2);
});

test.each([
  ['EAN-13', '4006381333931', 95],
  ['UPC-A', '036000291452', 95],
  ['EAN-8', '96385074', 67],
  ['Code 128', '4006381333932', 123],
])('%s encodes %s in %i modules', (_format, barcode, moduleCount) => {
  expect(drawBarcode(barcode).width).toBe(moduleCount + QUIET_ZONES_WIDTH);
});

test('an EAN is preferred to an earlier barcode', () => {
  expect(toLabel(buildProduct({ barcodes: ['A-1', LABEL.barcode] }), String).barcode).toBe(LABEL.barcode);
});

test('a product that asks for its price has none on its label', () => {
  expect(toLabel(buildProduct({ asksPrice: true }), String).price).toBe('');
});

test('lines of one product add up', () => {
  const lines = [
    { productId: 'tea', count: 2 },
    { productId: 'tea', count: 3 },
  ];

  expect(sumLabelCounts(lines).get('tea')).toBe(5);
});
