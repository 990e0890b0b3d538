import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from './useWorkspace';

/** Returns the order counts of each store. */
export function useOrderSummary() {
  const { api } = useWorkspace();
  return useQuery({ queryKey: ['orders', 'summary'], queryFn: api.getOrderSummary });
}
