import { useQuery } from '@tanstack/react-query';

import { useLocalDrafts } from './useDrafts';
import { usePagedQuery } from './usePagedQuery';
import { useWorkspace } from './useWorkspace';
import { DRAFT_KINDS } from '../offline/draftKinds';
import { mergeDraftList } from '../utils/draftList';

/** Returns the paged list of one kind of document. Without a connection, `data` is this phone's drafts. */
export function useDraftList(kind, { storeId, status }) {
  const { api, drafts } = useWorkspace();
  const localDrafts = useLocalDrafts().filter((draft) => draft.kind === kind);
  const query = usePagedQuery({
    queryKey: ['drafts', kind, 'list', { storeId, status }],
    fetchPage: (cursor) => DRAFT_KINDS[kind].fetchPage(api, { storeId, status, cursor }),
  });

  // Another phone may have closed a stored draft. No topic starts this key, because each scan would repeat the requests.
  const storedDraftsQuery = useQuery({
    queryKey: ['storedDrafts', kind],
    queryFn() {
      const idleDrafts = localDrafts.filter((draft) => !draft.operations.length && draft.document.status === 'draft');
      return Promise.all(idleDrafts.map(async ({ id }) => (await drafts.fetchDocument(kind, id)).status));
    },
  });

  const rows = mergeDraftList(query.data ?? [], localDrafts).filter(
    (row) => (!storeId || row.storeId === storeId) && (!status || row.status === status),
  );
  return {
    data: query.data || rows.length > 0 ? rows : undefined,
    error: query.error,
    loadMore: query.loadMore,
    refetch: () => Promise.all([drafts.flush(), query.refetch(), storedDraftsQuery.refetch()]),
  };
}
