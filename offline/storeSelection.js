import { createStore } from 'zustand';

import { readRecord, writeRecord } from './records';

const KEY = 'storeSelection';

/**
 * Remembers the store that the user works in. `showsAllStores` widens reports and lists
 * without changing that store, so looking at all stores never moves the register.
 */
export function createStoreSelection({ isPersistent, reportError }) {
  const store = createStore(() => ({ storeId: null, showsAllStores: true }));

  return {
    store,

    async load() {
      store.setState((await readRecord(KEY, (selection) => typeof selection.showsAllStores === 'boolean')) ?? {});
    },

    /** Selects one store, or all stores when storeId is null. */
    select(storeId) {
      store.setState(storeId ? { storeId, showsAllStores: false } : { showsAllStores: true });
      if (isPersistent) {
        writeRecord(KEY, store.getState()).catch(reportError);
      }
    },
  };
}
