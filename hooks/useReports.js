import { useQuery } from '@tanstack/react-query';

import { useSelectedStore } from './useSelectedStore';
import { useIsOnline } from './useServices';
import { useWorkspace } from './useWorkspace';

export function useAnalytics({ from, to }) {
  const { api } = useWorkspace();
  const params = { from, to, storeId: useSelectedStore().storeFilter };
  return useQuery({ queryKey: ['sales', 'analytics', params], queryFn: () => api.getAnalytics(params) });
}

export function useProductReport(productId, { from, to }) {
  const { api } = useWorkspace();
  const params = { from, to, storeId: useSelectedStore().storeFilter };
  return useQuery({
    queryKey: ['sales', 'productReport', productId, params],
    queryFn: () => api.getProductReport(productId, params),
  });
}

/** Tells whether the source of reports is unreachable. The sample store never is. */
export function useNeedsConnection() {
  const isOnline = useIsOnline();
  const { isSample } = useWorkspace();
  return !isOnline && !isSample;
}
