import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';

import { OUTBOX_TYPES } from './outboxTypes';
import { encodeRecord, readRecords, removeRecord, writeRecord, writeRecords } from './records';
import { createRetryingTask } from './tasks';
import { isPermanentRefusal } from '../api/errors';

// After this many failed attempts, an item no longer holds up the sales behind it.
const MAX_BLOCKING_ATTEMPTS = 3;
// Each state change makes subscribers scan the queue, so a long queue reports its progress in this many steps.
const MAX_PROGRESS_STEP_COUNT = 100;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const isItem = (item) => item.type in OUTBOX_TYPES && Number.isInteger(item.sequence) && Boolean(item.payload);

export const isSale = (item) => item.type === 'sale';

/** Reports whether the member of account may see and send item. Other items wait for a colleague. */
export function isItemPermitted(item, account) {
  return (
    account.permissions.includes(OUTBOX_TYPES[item.type].permission) &&
    account.stores.some(({ id }) => id === item.storeId)
  );
}

/**
 * The queue of writes that must reach the server exactly once. An item is on disk before
 * `enqueue` resolves, is sent in order, and leaves only after the server has confirmed it.
 * An item is `{ id, type, storeId, payload, sequence, createdAt, errorCode? }`; with an errorCode it has failed.
 * A damaged record is `{ key, text }`. `isDelayed` says that the last attempt to send left items pending.
 */
export function createOutbox({ api, organizationId, getAccount, reportError }) {
  const keyPrefix = `outbox/${organizationId}/`;
  const store = createStore(() => ({ items: [], damagedRecords: [], isDelayed: false }));
  const attemptCountsById = new Map();
  let lastSequence = 0;
  let isStopped = false;

  const getKey = (item) => `${keyPrefix}${item.id}`;
  const updateItems = (update) => store.setState(({ items }) => ({ items: update(items) }));

  function isPermitted(item) {
    const account = getAccount();
    return account?.organization?.id === organizationId && isItemPermitted(item, account);
  }

  // Memory changes even when storage fails: the stale record is only sent again after a restart.
  async function setErrorCode(item, errorCode) {
    const updatedItem = { ...item, errorCode };
    updateItems((items) => items.map((other) => (other.id === item.id ? updatedItem : other)));
    await writeRecord(getKey(item), updatedItem).catch(reportError);
  }

  function forgetItems(ids) {
    if (ids.length > 0) {
      const forgottenIds = new Set(ids);
      ids.forEach((id) => attemptCountsById.delete(id));
      updateItems((items) => items.filter(({ id }) => !forgottenIds.has(id)));
    }
  }

  /** Resolves to whether the server confirmed item. A refused item gets its errorCode. */
  async function sendItem(item) {
    try {
      await OUTBOX_TYPES[item.type].send(api, item.payload);
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      // After stop, the record belongs to the next outbox, which may have removed it.
      if (!isStopped) {
        await setErrorCode(item, error.code);
      }
      return false;
    }
    await removeRecord(getKey(item)).catch(reportError);
    return true;
  }

  /** Throws unless item keeps failing while the server answers other requests. */
  async function confirmItemIsStuck(item, error) {
    const attemptCount = (attemptCountsById.get(item.id) ?? 0) + 1;
    attemptCountsById.set(item.id, attemptCount);
    if (attemptCount < MAX_BLOCKING_ATTEMPTS) {
      throw error;
    }
    await api.getMe();
  }

  async function sendPendingItems() {
    let stuckError;
    // Only sales overtake a stuck item: the server refuses a shift's later items before its opening.
    const isSendable = (item) => !isStopped && !item.errorCode && isPermitted(item) && (!stuckError || isSale(item));

    const { items } = store.getState();
    const stepSize = Math.ceil(items.length / MAX_PROGRESS_STEP_COUNT);
    const confirmedIds = [];

    for (const item of items) {
      try {
        if (isSendable(item) && (await sendItem(item))) {
          confirmedIds.push(item.id);
        }
      } catch (error) {
        forgetItems(confirmedIds.splice(0));
        await confirmItemIsStuck(item, error);
        stuckError = error;
      }
      if (confirmedIds.length === stepSize) {
        forgetItems(confirmedIds.splice(0));
      }
    }
    forgetItems(confirmedIds);
    if (stuckError) {
      throw stuckError;
    }
    store.setState({ isDelayed: false });
  }

  const sender = createRetryingTask(sendPendingItems, (error) => {
    store.setState({ isDelayed: true });
    reportError(error);
  });

  async function discardRecord({ key, text }, reason) {
    const id = UUID_PATTERN.exec(key)?.[0] ?? randomUUID();
    await api.recordDiscardedSale({ id, payload: text || key, reason });
    await removeRecord(key);
  }

  return {
    store,
    isPermitted,
    /** Sends what is pending. It never rejects; a failure is retried with backoff. */
    flush: sender.run,

    async load() {
      const records = await readRecords(keyPrefix, isItem);
      const items = records.flatMap(({ data }) => data ?? []).sort((first, second) => first.sequence - second.sequence);
      const damagedRecords = records.filter(({ data }) => !data);
      lastSequence = items.at(-1)?.sequence ?? 0;
      store.setState({ items, damagedRecords });
      if (damagedRecords.length > 0) {
        reportError(new Error(`The outbox has ${damagedRecords.length} damaged records`));
      }
    },

    /** Stores the item and the `[key, data]` pairs of companionRecords in one write, or throws StorageError. */
    async enqueue({ id, type, storeId, payload }, companionRecords = []) {
      if (store.getState().items.some((item) => item.id === id)) {
        throw new Error(`Enqueuing a ${type} would overwrite outbox item ${id}`);
      }
      const item = { id, type, storeId, payload, sequence: ++lastSequence, createdAt: new Date().toISOString() };
      try {
        await writeRecords([[getKey(item), item], ...companionRecords]);
      } catch (error) {
        // On iOS a failed write can leave some keys written, and a restart would send a sale that was shown as failed.
        await removeRecord(getKey(item)).catch(reportError);
        throw error;
      }
      updateItems((items) => [...items, item]);
      sender.run();
    },

    /** Makes failed items pending again, and sends them. It never rejects. */
    async retry(failedItems) {
      await Promise.all(failedItems.map((item) => setErrorCode(item, undefined)));
      await sender.run();
    },

    /** Removes a failed item after the server has recorded it, which needs manageSales. */
    async discard(item) {
      await discardRecord({ key: getKey(item), text: encodeRecord(item) }, item.errorCode);
      forgetItems([item.id]);
    },

    /** Removes a damaged record after the server has recorded its text, which needs manageSales. */
    async discardDamagedRecord(record) {
      await discardRecord(record, 'damaged_record');
      store.setState(({ damagedRecords }) => ({ damagedRecords: damagedRecords.filter((other) => other !== record) }));
    },

    stop() {
      isStopped = true;
      sender.stop();
    },
  };
}
