import { addDays, addYears, countDays, getPeriodStart } from './dates';

/** The longest range that the server accepts. */
export const MAX_RANGE_YEARS = 3;

const getCurrentPeriod = (today, unit) => ({ from: getPeriodStart(today, unit), to: today });
const getPreviousPeriod = (today, unit) => getCurrentPeriod(addDays(getPeriodStart(today, unit), -1), unit);

const RANGE_BUILDERS = {
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  last7Days: (today) => ({ from: addDays(today, -6), to: today }),
  last30Days: (today) => ({ from: addDays(today, -29), to: today }),
  thisMonth: (today) => getCurrentPeriod(today, 'month'),
  lastMonth: (today) => getPreviousPeriod(today, 'month'),
  lastQuarter: (today) => getPreviousPeriod(today, 'quarter'),
  thisYear: (today) => getCurrentPeriod(today, 'year'),
  lastYear: (today) => getPreviousPeriod(today, 'year'),
};

export const RANGE_PRESETS = Object.keys(RANGE_BUILDERS);

/** Returns the inclusive `{ from, to }` of one of RANGE_PRESETS. */
export function getPresetRange(preset, today) {
  return RANGE_BUILDERS[preset](today);
}

/** Returns the range of equal length that ends the day before `from`. */
export function getPreviousRange({ from, to }) {
  return { from: addDays(from, -countDays(from, to)), to: addDays(from, -1) };
}

/** Sets the `from` or `to` of range to date, and moves the other bound if the two would cross. */
export function setRangeBound(range, bound, date) {
  const changedRange = { ...range, [bound]: date };
  return changedRange.from <= changedRange.to ? changedRange : { from: date, to: date };
}

export function isRangeTooLong({ from, to }) {
  return to >= addYears(from, MAX_RANGE_YEARS);
}
