import { getPeriodStart } from './dates';

const MAX_DAILY_BAR_COUNT = 35;
const MAX_WEEKLY_BAR_COUNT = 26;
// Each of these, and its half, is short enough for an axis label.
const AXIS_STEPS = [1, 1.2, 1.6, 2, 2.4, 3, 4, 5, 6, 8, 10];

function getBarUnit(dayCount) {
  if (dayCount <= MAX_DAILY_BAR_COUNT) {
    return 'day';
  }
  return dayCount <= MAX_WEEKLY_BAR_COUNT * 7 ? 'isoWeek' : 'month';
}

/**
 * Sums `{ date, turnover }` days into `{ from, to, turnover }` bars of a `unit` that keeps
 * them wide enough to read: a day, a week or a month. The first and last bar can be partial.
 */
export function groupIntoBars(dailyTurnover) {
  const unit = getBarUnit(dailyTurnover.length);
  const barsByStart = new Map();
  for (const { date, turnover } of dailyTurnover) {
    const start = getPeriodStart(date, unit);
    const bar = barsByStart.get(start) ?? { from: date, turnover: 0 };
    barsByStart.set(start, { from: bar.from, to: date, turnover: bar.turnover + turnover });
  }
  return { unit, bars: [...barsByStart.values()] };
}

/** Returns the smallest round amount that is at least maxAmount, and at least 100. */
export function getAxisMax(maxAmount) {
  const magnitude = 10 ** Math.max(String(maxAmount).length - 1, 2);
  return AXIS_STEPS.map((step) => Math.round(step * magnitude)).find((amount) => amount >= maxAmount);
}

/** Returns the indexes of at most maxLabelCount evenly spaced bars. */
export function listLabelIndexes(barCount, maxLabelCount) {
  const interval = Math.ceil(barCount / maxLabelCount);
  const firstIndex = Math.floor(((barCount - 1) % interval) / 2);
  return Array.from({ length: Math.ceil(barCount / interval) }, (_, position) => firstIndex + position * interval);
}
