import { getAxisMax, groupIntoBars, listLabelIndexes } from '../../utils/chart';
import { listDates } from '../../utils/dates';

const buildDays = (from, to) => listDates(from, to).map((date) => ({ date, turnover: 100 }));

test('a month has one bar for each day', () => {
  expect(groupIntoBars(buildDays('2026-03-01', '2026-03-31')).bars).toHaveLength(31);
});

test('a quarter is grouped into weeks that start on Monday', () => {
  const { bars } = groupIntoBars(buildDays('2026-01-01', '2026-03-31'));

  expect(bars.slice(0, 2)).toEqual([
    { from: '2026-01-01', to: '2026-01-04', turnover: 400 },
    { from: '2026-01-05', to: '2026-01-11', turnover: 700 },
  ]);
});

test('a year is grouped into months', () => {
  const { bars } = groupIntoBars(buildDays('2026-01-01', '2026-12-31'));

  expect(bars.map((bar) => bar.turnover / 100)).toEqual([31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
});

test.each([
  [0, 100],
  [100, 100],
  [999, 1000],
  [158_000, 160_000],
  [162_200, 200_000],
])('the axis for a maximum of %d ends at %d', (maxAmount, expected) => {
  expect(getAxisMax(maxAmount)).toBe(expected);
});

test.each([
  [1, 7, [0]],
  [7, 7, [0, 1, 2, 3, 4, 5, 6]],
  [30, 4, [2, 10, 18, 26]],
])('%d bars with at most %d labels are labelled at %j', (barCount, maxLabelCount, expected) => {
  expect(listLabelIndexes(barCount, maxLabelCount)).toEqual(expected);
});
