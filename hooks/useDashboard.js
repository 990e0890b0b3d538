import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from './useWorkspace';

export function useDashboard(storeId) {
  const { api } = useWorkspace();
  return useQuery({ queryKey: ['sales', 'dashboard', storeId], queryFn: () => api.getDashboard({ storeId }) });
}
