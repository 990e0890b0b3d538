// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import 'moment/locale/es';

import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import moment from 'moment';
import { initReactI18next } from 'react-i18next';

import { en } from './en';
import { es } from './es';
import { addManyForms } from './plurals';

const DEFAULT_LANGUAGE = 'en';
const RESOURCES = { en: { translation: en }, es: { translation: addManyForms(es) } };
const COUNTRY_NAME_LOADERS = {
  en: () => require('i18n-iso-countries/langs/en.json').countries,
  es: () => require('i18n-iso-countries/langs/es.json').countries,
};

export const LANGUAGES = Object.keys(RESOURCES);

export const i18n = createInstance();

i18n.on('languageChanged', (language) => moment.locale(language));

i18n.use(initReactI18next).init({
  resources: RESOURCES,
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  // React Native renders text as text, so escaping would show as entities. HTML is escaped where it is built.
  interpolation: { escapeValue: false },
});

/** Returns the first of preferredLanguages that has translations, or the default language. */
export function findSupportedLanguage(preferredLanguages) {
  return preferredLanguages.find((language) => LANGUAGES.includes(language)) ?? DEFAULT_LANGUAGE;
}

/** Returns language with the phone's region, which decides the separators: es-ES writes 2,50 and es-MX 2.50. */
export function getNumberLocale(language) {
  // A per-app language on Android has no region, and precedes the system's locales.
  const region = getLocales().find(({ regionCode }) => regionCode)?.regionCode;
  return region ? `${language}-${region}` : language;
}

/** Returns the name of an ISO 3166 country in the current language, or undefined. */
export function getCountryName(country) {
  return [COUNTRY_NAME_LOADERS[i18n.language]()[country]].flat()[0];
}
