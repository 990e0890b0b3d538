import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useRefreshCatalog } from './useCatalog';
import { useServices } from './useServices';
import { useWorkspace } from './useWorkspace';
import { DRAFT_KINDS } from '../offline/draftKinds';

/**
 * Opens a receipt or count, and keeps it on the phone while it is a draft. It returns a query whose `data` is
 * the draft of offline/draftRecords.js. onFollowUp receives the id of the draft in which its edits continue.
 */
export function useDraft(kind, id, onFollowUp) {
  const { api, drafts } = useWorkspace();
  const draft = useStore(drafts.store, (state) => state.draftsById[id]);
  const hasQueuedOperations = draft?.operations.length > 0;
  const { data, error, refetch } = useQuery({
    queryKey: ['drafts', kind, id],
    queryFn: () => DRAFT_KINDS[kind].fetchDocument(api, id),
    // The server does not have a new draft yet.
    enabled: draft?.serverDocument !== null,
  });

  useEffect(() => {
    if (data && !hasQueuedOperations) {
      drafts.receiveDocument(kind, data);
    }
  }, [data, drafts, hasQueuedOperations, kind]);

  const handleFollowUp = useEffectEvent((closedId, followUpId) => closedId === id && onFollowUp(followUpId));
  useEffect(
    () => drafts.subscribeToFollowUps((closedId, followUpId) => handleFollowUp(closedId, followUpId)),
    [drafts],
  );

  return { data: draft && drafts.isPermitted(draft) ? draft : undefined, error, refetch };
}

/** Returns the operations of offline/drafts.js for one draft. `edit` is stable, so that rows stay memoized. */
export function useDraftActions({ kind, id }) {
  const { reportError } = useServices();
  const { drafts } = useWorkspace();
  const refreshCatalog = useRefreshCatalog();

  return {
    edit: useCallback((...edits) => drafts.edit(id, ...edits), [drafts, id]),
    save: () => drafts.save(id),
    discard: () => drafts.discard(id),
    retry: () => drafts.retry(id),
    dropOperations: () => drafts.dropOperations(id),
    fetchForReview: () => drafts.fetchForReview(kind, id),

    async post(reviewedDocument) {
      await drafts.post(kind, reviewedDocument);
      // The posting is stored, so a failed download must not look like a failed posting.
      refreshCatalog().catch(reportError);
    },
  };
}
