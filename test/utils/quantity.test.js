import { addQuantities, parseQuantity } from '../../utils/quantity';

test.each([
  ['1,238', 'kg', 1.238],
  ['48', 'pcs', 48],
  ['1.5', 'pcs', null],
  ['1,000', 'pcs', null],
  ['0.0001', 'l', null],
  ['4006381333931', 'pcs', null],
])('parses %j of %s as %p', (text, unit, expected) => {
  expect(parseQuantity(text, unit)).toBe(expected);
});

test('adds without float error', () => {
  expect(addQuantities(0.1, 0.2)).toBe(0.3);
});
