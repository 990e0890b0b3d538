import { i18n } from '../../locales';
import { en } from '../../locales/en';
import { es } from '../../locales/es';

/** Returns a [dotted key, text] pair for every text in a tree of translations. */
function listTexts(tree, prefix = '') {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

const listKeys = (tree) => listTexts(tree).map(([key]) => key);

const listVariables = (tree) =>
  listTexts(tree).flatMap(([key, text]) => (text.match(/{{.+?}}/g) ?? []).map((variable) => `${key} ${variable}`));

const subtract = (items, excludedItems) => items.filter((item) => !excludedItems.includes(item));

describe.each([
  ['Spanish', es, en],
  ['English', en, es],
])('%s', (_, translations, otherTranslations) => {
  test('has every key of the other language', () => {
    expect(subtract(listKeys(otherTranslations), listKeys(translations))).toEqual([]);
  });

  test('has every interpolation variable of the other language', () => {
    expect(subtract(listVariables(otherTranslations), listVariables(translations))).toEqual([]);
  });
});

test.each([
  [1, '1 venta'],
  [2, '2 ventas'],
  [1_000_000, '1000000 ventas'],
])('Spanish has a plural form for a count of %i', (count, expected) => {
  expect(i18n.t('home.saleCount', { count, lng: 'es' })).toBe(expected);
});
