import { i18n } from '../../locales';
import { createFormatter } from '../../utils/format';

const INSTANT = '2026-01-12T14:05:00Z';

function buildFormatter(language, region, uses24hourClock) {
  i18n.changeLanguage(language);
  const organization = { currency: 'EUR', currencyExponent: 2, timeZone: 'Europe/Madrid' };
  return createFormatter({ ...organization, locale: `${language}-${region}`, uses24hourClock, t: i18n.t });
}

test.each([
  ['en', true, '15:05'],
  ['en', false, '3:05 PM'],
  ['es', true, '15:05'],
  ['es', false, '3:05 PM'],
])("a time in %s follows the phone's clock when uses24hourClock is %s", (language, uses24hourClock, expected) => {
  expect(buildFormatter(language, 'US', uses24hourClock).formatTime(INSTANT)).toBe(expected);
});

test('a Spanish date names its weekday and month in Spanish', () => {
  expect(buildFormatter('es', 'ES').formatDate('2026-01-12', 'long')).toBe('lunes, 12 de enero');
});

test('a relative time is in the current language', () => {
  expect(buildFormatter('es', 'ES').formatTimeAgo(Date.now() - 5 * 60_000)).toBe('hace 5 minutos');
});

test("money uses the region's separators", () => {
  expect(buildFormatter('es', 'ES').formatMoney(1_234_550)).toBe('12.345,50\u00a0€');
});
