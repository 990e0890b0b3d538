import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { i18n } from '../../locales';
import { en } from '../../locales/en';
import { es } from '../../locales/es';

const SOURCE_DIRECTORIES = ['components', 'device', 'hooks', 'navigation', 'offline', 'sample', 'screens', 'utils'];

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

/** Returns the key of every call of t with a string literal in the source files under directoryName. */
function listLiteralKeys(directoryName) {
  const directory = path.join(__dirname, '..', '..', directoryName);
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .flatMap((fileName) => [...readFileSync(path.join(directory, fileName), 'utf8').matchAll(/\bt\(\s*'([^']+)'/g)])
    .map(([, key]) => key);
}

test('every key that the source names literally has an English text', () => {
  const englishKeys = listKeys(en).map((key) => key.replace(/_other$/, ''));

  expect(subtract(SOURCE_DIRECTORIES.flatMap(listLiteralKeys), englishKeys)).toEqual([]);
});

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
