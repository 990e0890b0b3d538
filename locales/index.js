// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';
import { addManyForms } from './plurals';

const COUNTRY_NAME_LOADERS = { en: () => require('i18n-iso-countries/langs/en.json').countries };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, es: { translation: addManyForms(es) } },
  lng: 'en',
  fallbackLng: 'en',
  // React Native renders text as text, so escaping would show as entities. HTML is escaped where it is built.
  interpolation: { escapeValue: false },
});

/** Returns the phone's locale when it is a variant of language, so that its region decides the separators. */
export function getNumberLocale(language) {
  return getLocales().find(({ languageCode }) => languageCode === language)?.languageTag ?? language;
}

/** Returns the name of an ISO 3166 country in the current language, or undefined. */
export function getCountryName(country) {
  return [COUNTRY_NAME_LOADERS[i18n.language]()[country]].flat()[0];
}
