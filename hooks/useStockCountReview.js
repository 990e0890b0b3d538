import { useQuery } from '@tanstack/react-query';

import { useWorkspace } from './useWorkspace';

/** Sends the count's queued scans and loads its differences. They are never cached, because they must be current. */
export function useStockCountReview(countId) {
  const { drafts } = useWorkspace();
  return useQuery({
    queryKey: ['drafts', 'stockCount', 'review', countId],
    queryFn: () => drafts.fetchForReview('stockCount', countId),
    gcTime: 0,
  });
}
