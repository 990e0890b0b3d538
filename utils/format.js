import moment from 'moment-timezone';

import { toMajorUnits } from './money';

const COMPACT_SCALES = Object.entries({ billion: 1e9, million: 1e6, thousand: 1e3 });

/** Returns the functions that turn amounts, quantities and times into text for one locale and organization. */
export function createFormatter({ locale, currency, currencyExponent, timeZone, t }) {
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
    const currentYear = moment.tz(timeZone).format('YYYY');
    const pattern = from.startsWith(currentYear) && to.startsWith(currentYear) ? 'short' : 'medium';
    return from === to ? formatDate(to, pattern) : `${formatDate(from, pattern)} – ${formatDate(to, pattern)}`;
  }

  return {
    formatCompactAmount,
    formatDate,
    formatDateRange,
    formatMoney,
    formatNumber,
    formatWholeMoney: (amount) => wholeCurrencyFormat.format(toMajorUnits(amount, currencyExponent)),
    formatPercent: (percentage) => t('format.percent', { value: formatNumber(percentage) }),
    formatQuantity: (quantity, unit) => t(`format.quantity.${unit}`, { value: formatNumber(quantity) }),
    formatUnitPrice: (price, unit) => t(`format.unitPrice.${unit}`, { price: formatMoney(price) }),
    formatTime: (instant, zone = timeZone) => moment.tz(instant, zone).format('LT'),
    formatDateTime: (instant, zone = timeZone) => moment.tz(instant, zone).format(t('format.dateTime')),
    formatTimeAgo: (instant) => moment.min(moment(instant), moment()).fromNow(),
  };
}
