import { useLocales } from 'expo-localization';
import { useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from './useServices';
import { findSupportedLanguage, i18n } from '../locales';

/** Keeps i18n in the selected language, or else the phone's. Returns whether the stored selection is loaded. */
export function useLanguageSync({ languageSelection, reportError }) {
  const { isLoaded, language: selectedLanguage } = useStore(languageSelection.store);
  const phoneLanguages = useLocales().map(({ languageCode }) => languageCode);
  const language = findSupportedLanguage([selectedLanguage, ...phoneLanguages]);

  useEffect(() => {
    languageSelection.load().catch(reportError);
  }, [languageSelection, reportError]);

  useLayoutEffect(() => {
    i18n.changeLanguage(language);
  }, [language]);

  return isLoaded;
}

/** `selectedLanguage` is null while the app follows the phone. */
export function useLanguageSelection() {
  const { languageSelection } = useServices();
  const selectedLanguage = useStore(languageSelection.store, (state) => state.language);
  return { selectedLanguage, selectLanguage: languageSelection.select };
}
