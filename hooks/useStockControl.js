import { useQuery } from '@tanstack/react-query';

import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';

export function useStockMovements(storeId, productId) {
  const { api } = useWorkspace();
  return usePagedQuery({
    queryKey: ['stock', 'movements', storeId, productId],
    fetchPage: (cursor) => api.listStockMovements({ storeId, productId, cursor }),
  });
}

export function useReorderList(storeId) {
  const { api } = useWorkspace();
  return useQuery({ queryKey: ['stock', 'reorder', storeId], queryFn: () => api.getReorderList({ storeId }) });
}

/** Returns the manual stock writes. Each resolves once the phone's levels show the change. */
export function useStockActions() {
  const { reportError } = useServices();
  const { api, queryClient, stockLevels } = useWorkspace();

  async function refreshStock(storeIds) {
    queryClient.invalidateQueries({ queryKey: ['stock'] });
    // The write is stored, so a failed download must not look like a failed save.
    await Promise.all(storeIds.map(stockLevels.sync)).catch(reportError);
  }

  return {
    async adjustStock(adjustment) {
      await api.adjustStock(adjustment);
      await refreshStock([adjustment.storeId]);
    },

    async transferStock(transfer) {
      await api.transferStock(transfer);
      await refreshStock([transfer.fromStoreId, transfer.toStoreId]);
    },
  };
}
