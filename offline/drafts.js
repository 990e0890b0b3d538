import { randomUUID } from 'expo-crypto';

import { DRAFT_KINDS } from './draftKinds';
import { createDraftRecords } from './draftRecords';
import { StorageError } from './records';
import { createRetryingTask } from './tasks';
import { ApiError, ConnectionError, isPermanentRefusal } from '../api/errors';

// Scans within this time share one request, because every response carries the whole document.
const SEND_DELAY_MS = 700;
// The API's limit for one request.
const MAX_BATCH_SIZE = 5000;

const toOperation = (edit) => ({ ...edit, id: randomUUID(), occurredAt: new Date().toISOString() });

function omitOperations(operations, omitted) {
  const omittedIds = new Set(omitted.map(({ id }) => id));
  return operations.filter(({ id }) => !omittedIds.has(id));
}

// Closing a draft does not raise its version.
function isOlder(document, known) {
  return (
    Boolean(known) && (document.version < known.version || (document.status === 'draft' && known.status !== 'draft'))
  );
}

/**
 * The receipts and counts that are edited on this phone. An edit is an operation with its own id:
 * it shows at once, is stored, and stays queued until the server has confirmed it, so a retry never
 * counts twice. Drafts are described in draftRecords.js.
 */
export function createDrafts({ api, organizationId, getAccount, getProduct, queryClient, reportError }) {
  const records = createDraftRecords({ organizationId, getProduct, reportError });
  const { getDraft } = records;
  const followUpListeners = new Set();
  let sendTimer = null;
  let lastSendError;
  // After stop, a late response writes nothing: the next workspace may have loaded and extended the same record.
  let isStopped = false;

  /** Reports whether the current session may see and send draft. Other drafts wait for a colleague. */
  function isPermitted(draft) {
    const me = getAccount();
    return (
      me?.organization?.id === organizationId &&
      me.permissions.includes(DRAFT_KINDS[draft.kind].permission) &&
      me.stores.some(({ id }) => id === draft.storeId)
    );
  }

  const isSendable = (draft) => !isStopped && draft?.operations.length > 0 && !draft.refusal && isPermitted(draft);
  const invalidateLists = (kind) => queryClient.invalidateQueries({ queryKey: ['drafts', kind, 'list'] });

  function setServerDocument(kind, document, operations) {
    const { id, storeId, createdAt, status } = document;
    const serverDocument = status === 'draft' ? DRAFT_KINDS[kind].selectEditablePart(document) : document;
    return records.update(id, { kind, storeId, createdAt, serverDocument, operations });
  }

  /** Keeps a fetched document. It is ignored while operations are queued, because it may already contain them. */
  function receiveDocument(kind, document) {
    const draft = getDraft(document.id);
    const isCurrent = !draft || (draft.operations.length === 0 && !isOlder(document, draft.serverDocument));
    if (isCurrent && !isStopped) {
      setServerDocument(kind, document, []);
    }
  }

  /** The server put the edits of a closed draft into followUp, so the unsent ones move there too. */
  async function continueInFollowUp({ id, kind }, followUp, unsentOperations) {
    const edits = unsentOperations.filter(({ type }) => type !== 'discard');
    const saving = setServerDocument(kind, followUp, [...(getDraft(followUp.id)?.operations ?? []), ...edits]);
    const movedOperations = getDraft(id).operations;
    followUpListeners.forEach((listener) => listener(id, followUp.id));
    // A crash before the next write leaves an operation in both records, and the server applies it once.
    await saving;
    await records.update(id, { operations: omitOperations(getDraft(id).operations, movedOperations) });
    if (getDraft(id).operations.length === 0) {
      queryClient.removeQueries({ queryKey: ['drafts', kind, id] });
      await records.remove(id);
    }
    scheduleSend();
  }

  async function sendBatch(draft) {
    const { id, kind, storeId } = draft;
    const operations = draft.operations.slice(0, MAX_BATCH_SIZE);
    let document;
    try {
      document = await DRAFT_KINDS[kind].sendOperations(api, id, { storeId, operations });
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      // An edit made during the request may have corrected the cause, and gets its own attempt.
      if (getDraft(id).operations === draft.operations && !isStopped) {
        const { status, code, message, details } = error;
        await records.update(id, { refusal: { status, code, message, details } });
      }
      return;
    }
    if (document.storeId !== storeId) {
      throw new ConnectionError(`The response does not confirm the operations of draft ${id}`);
    }
    if (isStopped) {
      return;
    }
    const unsentOperations = omitOperations(getDraft(id).operations, operations);
    await (document.id === id
      ? setServerDocument(kind, document, unsentOperations)
      : continueInFollowUp(draft, document, unsentOperations));
    invalidateLists(kind);
  }

  // A draft on which the server fails does not hold up the others.
  async function sendQueuedOperations() {
    const errors = [];
    for (const { id } of records.listDrafts()) {
      try {
        while (isSendable(getDraft(id))) {
          await sendBatch(getDraft(id));
        }
      } catch (error) {
        errors.push(error);
      }
    }
    lastSendError = errors[0];
    if (lastSendError) {
      throw lastSendError;
    }
  }
  const sender = createRetryingTask(sendQueuedOperations, reportError);

  function scheduleSend() {
    if (!isStopped) {
      sendTimer ??= setTimeout(() => {
        sendTimer = null;
        sender.run();
      }, SEND_DELAY_MS);
    }
  }

  async function fetchDocument(kind, id) {
    const document = await DRAFT_KINDS[kind].fetchDocument(api, id);
    receiveDocument(kind, document);
    return document;
  }

  return {
    store: records.store,
    load: records.load,
    removeDamagedRecord: records.removeDamagedRecord,
    isPermitted,
    receiveDocument,
    fetchDocument,
    /** Sends what is queued. It never rejects; a failure is retried with backoff. */
    flush: sender.run,

    /** Starts a draft with edits, and returns its id. A failed write shows as the draft's `isSaved`. */
    create(kind, storeId, edits) {
      const id = randomUUID();
      records.update(id, { kind, storeId, createdAt: new Date().toISOString(), operations: edits.map(toOperation) });
      scheduleSend();
      return id;
    },

    /** Queues edits: operations of the API without `id` and `occurredAt`. */
    edit(id, ...edits) {
      records.appendOperations(id, edits.map(toOperation));
      scheduleSend();
    },

    /** Resolves once the draft's edits are on disk or on the server, and otherwise throws StorageError. */
    async save(id) {
      const sending = sender.run();
      if (!(await records.save(id))) {
        await sending;
        if (getDraft(id).operations.length > 0) {
          throw new StorageError(`Draft ${id} is neither stored nor sent`);
        }
      }
    },

    /** Discards the draft for everyone, together with its unsent edits. */
    async discard(id) {
      await records.update(id, { operations: [toOperation({ type: 'discard' })], refusal: undefined });
      sender.run();
    },

    /** Sends a refused draft's operations again. */
    async retry(id) {
      await records.update(id, { refusal: undefined });
      await sender.run();
    },

    /** Deletes a refused draft's unsent edits. A draft that the server never stored is discarded. */
    async dropOperations(id) {
      const { serverDocument, document } = getDraft(id);
      await records.update(id, {
        serverDocument: serverDocument ?? { ...document, status: 'discarded', version: 0 },
        operations: [],
        refusal: undefined,
      });
    },

    /** Sends the draft's queued operations and returns the server's whole document, whose version `post` needs. */
    async fetchForReview(kind, id) {
      await sender.run();
      const { operations = [], refusal } = getDraft(id) ?? {};
      if (refusal) {
        throw new ApiError(refusal.status, refusal);
      }
      if (operations.length > 0) {
        throw lastSendError ?? new ConnectionError(`Draft ${id} has ${operations.length} unsent operations`);
      }
      return fetchDocument(kind, id);
    },

    /** Posts the reviewed document. A retry changes nothing; a draft edited since fails with stale_version. */
    async post(kind, { id, version }) {
      receiveDocument(kind, await DRAFT_KINDS[kind].postDocument(api, id, { version }));
      invalidateLists(kind);
    },

    /** Calls listener with the ids of a closed draft and of the follow-up that received its late edits. */
    subscribeToFollowUps(listener) {
      followUpListeners.add(listener);
      return () => followUpListeners.delete(listener);
    },

    stop() {
      isStopped = true;
      clearTimeout(sendTimer);
      sender.stop();
    },
  };
}
