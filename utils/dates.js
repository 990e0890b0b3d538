import moment from 'moment-timezone';

const DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the calendar day in timeZone at instant, as YYYY-MM-DD. */
export function toLocalDate(instant, timeZone) {
  return moment.tz(instant, timeZone).format(DATE_FORMAT);
}

export function addDays(date, dayCount) {
  return moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);
}

/** Returns every date from `from` to `to`, both included. */
export function listDates(from, to) {
  const dayCount = moment.utc(to).diff(moment.utc(from), 'days') + 1;
  return Array.from({ length: dayCount }, (_, index) => addDays(from, index));
}

/** Returns the time zones that the server accepts: UTC and Area/City names. */
export function listTimeZones() {
  const names = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  return [...new Set(names), 'UTC'].sort();
}
