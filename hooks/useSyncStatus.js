import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import { useWorkspace } from './useWorkspace';

/** Returns the number of sales on this phone that the server has not confirmed. */
export function useSyncStatus() {
  const { outbox } = useWorkspace();
  return useStore(
    outbox.store,
    useShallow(({ items, damagedRecords }) => {
      const visibleItems = items.filter(outbox.isPermitted);
      const refusedCount = visibleItems.filter((item) => item.errorCode).length;
      return { pendingCount: visibleItems.length - refusedCount, failedCount: refusedCount + damagedRecords.length };
    }),
  );
}
