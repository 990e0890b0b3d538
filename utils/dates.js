import moment from 'moment';
// A named import is evaluated on first use, which keeps the time zone data out of start-up.
import { tz } from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar day in timeZone at instant, as YYYY-MM-DD. */
export function toLocalDate(instant, timeZone) {
  return tz(instant, timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function addYears(date, yearCount) {
  return moment.utc(date).add(yearCount, 'years').format(DATE_FORMAT);
}

/** Returns the first day of the `month`, `quarter`, `year` or `isoWeek` that contains date. */
export function getPeriodStart(date, unit) {
  return moment.utc(date).startOf(unit).format(DATE_FORMAT);
}

/** Returns the number of days from `from` to `to`, both included. */
export function countDays(from, to) {
  return moment.utc(to).diff(moment.utc(from), 'days') + 1;
}

/** Returns every date from `from` to `to`, both included. */
export function listDates(from, to) {
  return Array.from({ length: countDays(from, to) }, (_, index) => addDays(from, index));
}

/** Returns the latest day that any of stores is on, so that a range up to it misses no sale. */
export function getLatestDate(stores, instant = Date.now()) {
  const dates = stores.map(({ timeZone }) => toLocalDate(instant, timeZone));
  return dates.sort().at(-1);
}

/** Returns the time zones that the server accepts: UTC and Area/City names. */
export function listTimeZones() {
  const names = tz.countries().flatMap((country) => tz.zonesForCountry(country));
  return [...new Set(names), 'UTC'].sort();
}
