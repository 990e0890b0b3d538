import { useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useRefreshCatalog } from './useCatalog';
import { useLocalDrafts } from './useDrafts';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

/** Returns the recent suppliers, with those of this phone's drafts, which are known offline too. */
export function useRecentSuppliers() {
  const { api } = useWorkspace();
  const { data } = useQuery({ queryKey: ['drafts', 'suppliers'], queryFn: () => api.listSuppliers() });
  const localSuppliers = useLocalDrafts()
    .filter(({ document }) => document.supplier && document.status !== 'discarded')
    .map(({ document }) => document.supplier);
  return [...new Set([...(data?.items ?? []), ...localSuppliers])];
}

/** Moves an unknown barcode's line to its product as soon as the catalog has one. The server never does so itself. */
export function useBarcodeResolution({ id, document }) {
  const { catalog, drafts } = useWorkspace();
  const revision = useStore(catalog.store, (state) => state.revision);

  useEffect(() => {
    const edits = document.lines.flatMap(({ productId, barcode }) => {
      const product = !productId && catalog.findByBarcode(barcode);
      return product ? [{ type: 'resolveBarcode', barcode, productId: product.id }] : [];
    });
    if (edits.length > 0) {
      drafts.edit(id, ...edits);
    }
  }, [catalog, document.lines, drafts, id, revision]);
}

/** Returns a function that reverses the posted receipt, and resolves to the id of the draft that replaces it. */
export function useReverseReceipt(receiptId) {
  const { reportError } = useServices();
  const { api, drafts, queryClient } = useWorkspace();
  const refreshCatalog = useRefreshCatalog();
  // Made once, so that a retry after a lost response returns the same draft.
  const [draftId] = useState(randomUUID);

  return async function reverseReceipt() {
    drafts.receiveDocument('receipt', await api.reverseReceipt(receiptId, { draftId }));
    queryClient.invalidateQueries({ queryKey: ['drafts', 'receipt'] });
    refreshCatalog().catch(reportError);
    return draftId;
  };
}
