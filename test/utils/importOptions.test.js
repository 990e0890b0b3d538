import { assignColumn, findBarcodeOwner } from '../../utils/importOptions';

test('assigning a field again ignores its earlier column', () => {
  expect(assignColumn([{ index: 0, field: 'name' }], 1, 'name')).toEqual([
    { index: 0, field: 'ignored' },
    { index: 1, field: 'name' },
  ]);
});

test('several columns can hold barcodes', () => {
  expect(assignColumn([{ index: 0, field: 'barcode' }], 1, 'barcode')).toEqual([
    { index: 0, field: 'barcode' },
    { index: 1, field: 'barcode' },
  ]);
});

const existing = { name: 'Cola', isOwner: true };
const imported = { row: 2, name: 'Cola Zero', isOwner: false };
const conflict = { barcode: '123', candidates: [existing, imported] };

test('without an answer, a barcode stays with its product', () => {
  expect(findBarcodeOwner(conflict, new Map())).toBe(existing);
});

test('an answer moves a barcode to its row', () => {
  expect(findBarcodeOwner(conflict, new Map([['123', 2]]))).toBe(imported);
});
