import { formatCountdown } from '../../utils/countdown';

test.each([
  [5, '0:05'],
  [900, '15:00'],
  [82_805, '23:00:05'],
])('%i seconds read %s', (seconds, expected) => {
  expect(formatCountdown(seconds)).toBe(expected);
});
