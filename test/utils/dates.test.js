import { getPresetRange, getPreviousRange, isRangeTooLong, setRangeBound } from '../../utils/dateRange';
import { getLatestDate, listDates, toLocalDate } from '../../utils/dates';

test('01:30 UTC on 11 March is 10 March in Mexico City', () => {
  expect(toLocalDate('2026-03-11T01:30:00Z', 'America/Mexico_City')).toBe('2026-03-10');
});

test('the last hour of a 25-hour day belongs to that day', () => {
  expect(toLocalDate('2026-11-01T23:30:00-05:00', 'America/New_York')).toBe('2026-11-01');
});

test('a range over a clock change lists each day once', () => {
  expect(listDates('2026-10-31', '2026-11-02')).toEqual(['2026-10-31', '2026-11-01', '2026-11-02']);
});

test('today is the latest day that any store is on', () => {
  const stores = [{ timeZone: 'Asia/Tokyo' }, { timeZone: 'America/New_York' }];

  expect(getLatestDate(stores, '2026-03-10T20:00:00Z')).toBe('2026-03-11');
});

test.each([
  ['today', '2028-03-15', '2028-03-15'],
  ['yesterday', '2028-03-14', '2028-03-14'],
  ['last7Days', '2028-03-09', '2028-03-15'],
  ['last30Days', '2028-02-15', '2028-03-15'],
  ['thisMonth', '2028-03-01', '2028-03-15'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['lastQuarter', '2027-10-01', '2027-12-31'],
  ['thisYear', '2028-01-01', '2028-03-15'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('the preset %s on 2028-03-15 is %s to %s', (preset, from, to) => {
  expect(getPresetRange(preset, '2028-03-15')).toEqual({ from, to });
});

test('the previous range has the same length and ends the day before', () => {
  expect(getPreviousRange({ from: '2026-03-01', to: '2026-03-07' })).toEqual({ from: '2026-02-22', to: '2026-02-28' });
});

test('a start after the end moves the end', () => {
  const range = setRangeBound({ from: '2026-03-01', to: '2026-03-07' }, 'from', '2026-03-09');

  expect(range).toEqual({ from: '2026-03-09', to: '2026-03-09' });
});

test.each([
  ['2026-12-31', false],
  ['2027-01-01', true],
])('a range from 2024-01-01 to %s is too long: %s', (to, expected) => {
  expect(isRangeTooLong({ from: '2024-01-01', to })).toBe(expected);
});
