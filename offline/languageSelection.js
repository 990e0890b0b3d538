import { createStore } from 'zustand';

import { readRecord, writeRecord } from './records';

const KEY = 'languageSelection';

/** Remembers the language chosen on this phone, whoever is signed in. `language` is null to follow the phone's. */
export function createLanguageSelection() {
  const store = createStore(() => ({ isLoaded: false, language: null }));

  return {
    store,

    async load() {
      try {
        store.setState({ language: await readRecord(KEY, (language) => typeof language === 'string') });
      } finally {
        store.setState({ isLoaded: true });
      }
    },

    async select(language) {
      await writeRecord(KEY, language);
      store.setState({ language });
    },
  };
}
