import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { DRAFT_KINDS } from './draftKinds';
import { readRecords, removeRecord, StorageError, writeRecord } from './records';
import { serializeTask } from './tasks';

// Android cannot read back a value above 2 MB. A line or an operation takes about 200 bytes.
const MAX_STORED_ENTRY_COUNT = 8000;

const isStoredDraft = (draft) =>
  draft.kind in DRAFT_KINDS &&
  typeof draft.id === 'string' &&
  Array.isArray(draft.operations) &&
  (draft.serverDocument === null || Array.isArray(draft.serverDocument.lines));

/**
 * Holds this phone's drafts in memory and in storage, one record each. A draft is
 * `{ id, kind, storeId, createdAt, serverDocument, operations, refusal?, document, isSaved }`, where
 * `document` is the last server state with the queued operations applied.
 */
export function createDraftRecords({ organizationId, getProduct, reportError }) {
  const keyPrefix = `drafts/${organizationId}/`;
  const store = createStore(() => ({ draftsById: {}, damagedRecords: [] }));
  const saveTasksById = new Map();

  const getDraft = (id) => store.getState().draftsById[id];
  const setDraft = (draft) =>
    store.setState(({ draftsById }) => ({ draftsById: { ...draftsById, [draft.id]: draft } }));

  function applyOperations(kind, document, operations) {
    return operations.reduce(
      (edited, operation) =>
        operation.type === 'discard'
          ? { ...edited, status: 'discarded' }
          : DRAFT_KINDS[kind].applyOperation(edited, operation, getProduct),
      document,
    );
  }

  function buildDocument({ id, kind, storeId, createdAt, serverDocument, operations }) {
    const emptyDraft = { ...DRAFT_KINDS[kind].emptyDocument, id, storeId, createdAt, status: 'draft' };
    return applyOperations(kind, serverDocument ?? emptyDraft, operations);
  }

  async function writeDraft({ key, document, isSaved, ...stored }) {
    // A closed document stays in memory only.
    if (stored.operations.length === 0 && document.status !== 'draft') {
      return removeRecord(key);
    }
    const entryCount = stored.operations.length + (stored.serverDocument?.lines.length ?? 0);
    if (entryCount > MAX_STORED_ENTRY_COUNT) {
      throw new StorageError(`Draft ${stored.id} has ${entryCount} lines and operations`);
    }
    return writeRecord(key, stored);
  }

  async function saveLatestState(id) {
    let isSaved = true;
    try {
      await writeDraft(getDraft(id));
    } catch (error) {
      isSaved = false;
      reportError(error);
    }
    if (getDraft(id).isSaved !== isSaved) {
      setDraft({ ...getDraft(id), isSaved });
    }
    return isSaved;
  }

  /** Resolves to whether the draft's current state is on disk. Changes made during a write share the next one. */
  function save(id) {
    if (!saveTasksById.has(id)) {
      saveTasksById.set(
        id,
        serializeTask(() => saveLatestState(id)),
      );
    }
    return saveTasksById.get(id)();
  }

  return {
    store,
    getDraft,
    save,
    listDrafts: () => Object.values(store.getState().draftsById),

    async load() {
      const records = await readRecords(keyPrefix, isStoredDraft);
      records
        .filter(({ data }) => data)
        .forEach(({ key, data }) => setDraft({ ...data, key, isSaved: true, document: buildDocument(data) }));
      store.setState({ damagedRecords: records.filter(({ data }) => !data) });
    },

    /** Merges changes into the draft, which is created when missing, and resolves like `save`. */
    update(id, changes) {
      // The key is not the id, so that opening a draft again does not overwrite its damaged record.
      const existing = getDraft(id) ?? { id, key: keyPrefix + randomUUID(), serverDocument: null, operations: [] };
      const draft = { isSaved: true, ...existing, ...changes };
      setDraft({ ...draft, document: buildDocument(draft) });
      return save(id);
    },

    /** Queues operations without replaying the earlier ones. It clears a refusal, which they may correct. */
    appendOperations(id, operations) {
      const { refusal, ...draft } = getDraft(id);
      setDraft({
        ...draft,
        operations: [...draft.operations, ...operations],
        document: applyOperations(draft.kind, draft.document, operations),
      });
      return save(id);
    },

    async remove(id) {
      await removeRecord(getDraft(id).key);
      store.setState(({ draftsById: { [id]: removed, ...draftsById } }) => ({ draftsById }));
    },

    async removeDamagedRecord(key) {
      await removeRecord(key);
      store.setState(({ damagedRecords }) => ({ damagedRecords: damagedRecords.filter((other) => other.key !== key) }));
    },
  };
}
