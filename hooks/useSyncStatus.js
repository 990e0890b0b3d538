import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAccount } from './useAccount';
import { useUnsyncedDrafts } from './useDrafts';
import { useWorkspace } from './useWorkspace';
import { isItemPermitted, isSale } from '../offline/outbox';

const NO_RECORDS = [];

/** Returns the outbox items and damaged records that the user may see. */
export function useVisibleOutbox() {
  const account = useAccount();
  const { items, damagedRecords, isDelayed } = useStore(useWorkspace().outbox.store);
  return {
    items: useMemo(() => items.filter((item) => isItemPermitted(item, account)), [account, items]),
    damagedRecords: account.can('sell') ? damagedRecords : NO_RECORDS,
    isDelayed,
  };
}

/**
 * Counts what the server has not confirmed. `pendingCount` and `failedCount` are sales only;
 * `otherFailedCount` covers shift records, drafts and damaged records, and `hasUnsyncedWork` everything.
 */
export function useSyncStatus() {
  const { items, damagedRecords, isDelayed } = useVisibleOutbox();
  const { unsyncedDrafts } = useUnsyncedDrafts();
  const failedItems = items.filter((item) => item.errorCode);
  const failedCount = failedItems.filter(isSale).length;
  const refusedDraftCount = unsyncedDrafts.filter((draft) => draft.refusal).length;
  return {
    pendingCount: items.filter(isSale).length - failedCount,
    failedCount,
    otherFailedCount: failedItems.length - failedCount + damagedRecords.length + refusedDraftCount,
    hasUnsyncedWork: items.length + damagedRecords.length + unsyncedDrafts.length > 0,
    isDelayed,
  };
}
