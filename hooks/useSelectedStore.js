import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useWorkspace } from './useWorkspace';

/**
 * `store` is the one store that the user works in. Screens that can cover several use
 * `storeFilter` (a store id, or undefined for all) and `filteredStores`.
 */
export function useSelectedStore() {
  const { stores } = useAccount();
  const { storeSelection } = useWorkspace();
  const { storeId, showsAllStores } = useStore(storeSelection.store);

  const store = stores.find(({ id }) => id === storeId) ?? stores[0];
  const isFiltered = !showsAllStores || stores.length === 1;
  return {
    store,
    storeFilter: isFiltered ? store.id : undefined,
    filteredStores: isFiltered ? [store] : stores,
    selectStore: storeSelection.select,
  };
}
