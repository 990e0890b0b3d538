import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useFocusedStore } from './useFocusedStore';
import { useWorkspace } from './useWorkspace';

/** Returns the drafts on this phone that the user may see, as described in offline/draftRecords.js. */
export function useLocalDrafts() {
  const { drafts } = useWorkspace();
  const draftsById = useFocusedStore(drafts.store, (state) => state.draftsById);
  return useMemo(() => Object.values(draftsById).filter(drafts.isPermitted), [drafts, draftsById]);
}

/** Returns the drafts with edits that the server has not confirmed, the unreadable records, and what can be done. */
export function useUnsyncedDrafts() {
  const { drafts } = useWorkspace();
  return {
    unsyncedDrafts: useLocalDrafts().filter(({ operations }) => operations.length > 0),
    damagedRecords: useStore(drafts.store, (state) => state.damagedRecords),
    retry: drafts.retry,
    dropOperations: drafts.dropOperations,
    removeDamagedRecord: drafts.removeDamagedRecord,
  };
}

/**
 * Returns a function that starts a receipt draft, also offline, and returns its id. Each of `lines`
 * is `{ productId, expectedQty }`. The API refuses an empty supplier, so that is left unset.
 */
export function useCreateReceipt() {
  const { drafts } = useWorkspace();
  return ({ storeId, supplier, supplierDocNo = '', lines = [] }) =>
    drafts.create('receipt', storeId, [
      { type: 'setHeader', supplier: supplier || undefined, supplierDocNo },
      ...lines.map(({ productId, expectedQty }) => ({ type: 'setLine', productId, expectedQty })),
    ]);
}

/** Returns a function that starts a count, also offline, and returns its id. */
export function useCreateStockCount() {
  const { drafts } = useWorkspace();
  return ({ storeId, scope }) => drafts.create('stockCount', storeId, [{ type: 'setHeader', scope }]);
}
