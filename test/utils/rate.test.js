import { parseRate } from '../../utils/rate';

test.each([
  ['0', 0],
  ['5,5', 5.5],
  ['8.875', 8.875],
  ['100', 100],
  ['100.001', null],
  ['8.8751', null],
  ['-1', null],
  ['', null],
])('parses %j as %p', (text, expected) => {
  expect(parseRate(text)).toBe(expected);
});
