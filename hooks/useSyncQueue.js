import { useAccount } from './useAccount';
import { useUnsyncedDrafts } from './useDrafts';
import { useServices } from './useServices';
import { useVisibleOutbox } from './useSyncStatus';
import { useWorkspace } from './useWorkspace';

const DAMAGED = { code: 'damaged_record' };

const toItemEntry = (item) => ({
  id: item.id,
  type: item.type,
  error: item.errorCode ? { code: item.errorCode } : undefined,
  item,
});
const toDraftEntry = (draft) => ({ id: draft.id, type: draft.kind, error: draft.refusal, draft });
const toDamagedEntry = (type) => (record) => ({ id: record.key, type, error: DAMAGED, record });

/**
 * Returns the unsynced work that the user may see, and the operations on it. An entry is
 * `{ id, type, error? }` with its outbox `item`, its `draft` or its damaged `record`.
 */
export function useSyncQueue() {
  const { can } = useAccount();
  const { session } = useServices();
  const workspace = useWorkspace();
  const { outbox, shifts } = workspace;
  const { items, damagedRecords } = useVisibleOutbox();
  const drafts = useUnsyncedDrafts();
  const damagedDrafts = can('receive') || can('countStock') ? drafts.damagedRecords : [];

  const entries = [
    ...damagedRecords.map(toDamagedEntry('damagedRecord')),
    ...damagedDrafts.map(toDamagedEntry('damagedDraft')),
    ...drafts.unsyncedDrafts.map(toDraftEntry),
    ...items.map(toItemEntry),
  ];

  /** Sends retriedEntries and resolves to whether all have synced. It rejects without a connection. */
  async function retry(retriedEntries) {
    // Offline, this fails before a refused entry loses its reason.
    await session.refresh();
    const refusedEntries = retriedEntries.filter(({ error }) => error);
    await Promise.all([
      outbox.retry(refusedEntries.flatMap(({ item }) => item ?? [])),
      ...refusedEntries.filter(({ draft }) => draft).map(({ id }) => drafts.retry(id)),
      workspace.flush(),
    ]);
    const queuedIds = new Set(outbox.store.getState().items.map(({ id }) => id));
    const { draftsById } = workspace.drafts.store.getState();
    return !retriedEntries.some(
      ({ id, record }) => record || queuedIds.has(id) || draftsById[id]?.operations.length > 0,
    );
  }

  async function discard({ type, item, record }) {
    if (type === 'damagedDraft') {
      await drafts.removeDamagedRecord(record.key);
    } else if (record) {
      await outbox.discardDamagedRecord(record);
    } else {
      await outbox.discard(item);
    }
    if (type === 'sale') {
      await shifts.removeSale(item.payload);
    }
  }

  return {
    failedEntries: entries.filter(({ error }) => error),
    pendingEntries: entries.filter(({ error }) => !error),
    retry,
    discard,
    // A refused draft is corrected or undone in its editor.
    canDiscard: ({ type, error, draft }) => Boolean(error) && !draft && (type === 'damagedDraft' || can('manageSales')),
  };
}
