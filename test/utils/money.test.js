import { createFormatter } from '../../utils/format';
import { applyAmountKey, listQuickAmounts, MAX_AMOUNT, parseAmount } from '../../utils/money';

test.each([
  ['2,50', 2, 250],
  ['2.5', 2, 250],
  [' 19.99 ', 2, 1999],
  ['.5', 2, 50],
  ['1.005', 3, 1005],
  ['47040', 0, 47040],
])('parses %j with exponent %i as %i', (text, exponent, expected) => {
  expect(parseAmount(text, exponent)).toBe(expected);
});

test.each(['', '.', 'abc', '-1', '1e3', '1,000', '1,000.00', '4006381333931'])('refuses %j as an amount', (text) => {
  expect(parseAmount(text, 2)).toBeNull();
});

test.each([
  ['KWD', 3, 5000, '5.000'],
  ['KRW', 0, 47040, '47,040'],
  ['HUF', 2, 12345, '123.45'],
])('formats %s with its ISO exponent', (currency, currencyExponent, amount, expected) => {
  expect(createFormatter({ locale: 'en-US', currency, currencyExponent }).formatMoney(amount)).toContain(expected);
});

test('the keypad fills minor units from the right', () => {
  expect(['2', '0', '00', '5', 'backspace'].reduce(applyAmountKey, 0)).toBe(2000);
});

test('the keypad ignores a key that would exceed the largest amount', () => {
  expect(applyAmountKey(MAX_AMOUNT, '1')).toBe(MAX_AMOUNT);
});

test.each([
  [1529, 2, [1600, 2000, 5000]],
  [500, 2, [1000, 2000, 5000]],
  [47040, 0, [48000, 50000, 60000]],
])('suggests round amounts above %i', (total, exponent, expected) => {
  expect(listQuickAmounts(total, exponent)).toEqual(expected);
});
