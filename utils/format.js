import moment from 'moment';
// A named import is evaluated on first use, which keeps the time zone data out of start-up.
import { tz } from 'moment-timezone';

import { toLocalDate } from './dates';
import { toMajorUnits } from './money';

const COMPACT_SCALES = Object.entries({ billion: 1e9, million: 1e6, thousand: 1e3 });

/** Returns moment's pattern for the phone's clock, or for the language's own when uses24hourClock is unknown. */
function getTimePattern(uses24hourClock) {
  if (typeof uses24hourClock !== 'boolean') {
    return 'LT';
  }
  return uses24hourClock ? 'HH:mm' : 'h:mm A';
}

/**
 * Returns the functions that turn amounts, quantities and times into text for one locale and organization.
 * Names of months and weekdays come from moment's global locale, which follows i18n.
 */
export function createFormatter({ locale, uses24hourClock, currency, currencyExponent, timeZone, t }) {
  // The exponent is passed in, because Intl's own differs from ISO 4217 for some currencies.
  const createCurrencyFormat = (fractionDigits) =>
    new Intl.NumberFormat(locale, {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  const currencyFormat = createCurrencyFormat(currencyExponent);
  const wholeCurrencyFormat = createCurrencyFormat(0);
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 3 });
  const decimalSeparator = numberFormat.format(1.5).includes(',') ? ',' : '.';
  const timePattern = getTimePattern(uses24hourClock);

  const formatMoney = (amount) => currencyFormat.format(toMajorUnits(amount, currencyExponent));
  const formatNumber = (value) => numberFormat.format(value);

  /** Shortens an amount for a chart's axis, without the currency. Hermes on iOS has no compact notation. */
  function formatCompactAmount(amount) {
    const value = toMajorUnits(amount, currencyExponent);
    const [scale, divisor] = COMPACT_SCALES.find(([, threshold]) => value >= threshold) ?? [];
    return scale ? t(`analytics.compact.${scale}`, { value: formatNumber(value / divisor) }) : formatNumber(value);
  }

  /** Formats a YYYY-MM-DD date with one of the patterns under `format.date`. */
  const formatDate = (date, pattern = 'medium') => moment.utc(date).format(t(`format.date.${pattern}`));

  /** Leaves out the year when both dates are in the current one. */
  function formatDateRange({ from, to }) {
    const currentYear = tz(timeZone).format('YYYY');
    const pattern = from.startsWith(currentYear) && to.startsWith(currentYear) ? 'short' : 'medium';
    return from === to ? formatDate(to, pattern) : `${formatDate(from, pattern)} – ${formatDate(to, pattern)}`;
  }

  const formatTime = (instant, zone = timeZone) => tz(instant, zone).format(timePattern);

  function formatDateTime(instant, zone = timeZone) {
    const date = formatDate(toLocalDate(instant, zone), 'short');
    return t('format.dateTime', { date, time: formatTime(instant, zone) });
  }

  return {
    decimalSeparator,
    formatCompactAmount,
    formatDate,
    formatDateRange,
    formatDateTime,
    formatMoney,
    formatNumber,
    formatTime,
    formatWholeMoney: (amount) => wholeCurrencyFormat.format(toMajorUnits(amount, currencyExponent)),
    formatPercent: (percentage) => t('format.percent', { value: formatNumber(percentage) }),
    formatQuantity: (quantity, unit) => t(`format.quantity.${unit}`, { value: formatNumber(quantity) }),
    formatUnitPrice: (price, unit) => t(`format.unitPrice.${unit}`, { price: formatMoney(price) }),
    formatTimeAgo: (instant) => moment.min(moment(instant), moment()).fromNow(),
  };
}
