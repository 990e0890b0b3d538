import { createStore } from 'zustand';

import { OUTBOX_TYPES } from './outboxTypes';
import { readRecords, removeRecord, writeRecord, writeRecords } from './records';
import { createRetryingTask } from './tasks';
import { isPermanentRefusal } from '../api/errors';

const isItem = (item) => item.type in OUTBOX_TYPES && Number.isInteger(item.sequence) && Boolean(item.payload);

/**
 * The queue of writes that must reach the server exactly once. An item is on disk before
 * `enqueue` resolves, is sent in order, and leaves only after the server has confirmed it.
 * An item is `{ id, type, storeId, payload, sequence, createdAt, errorCode? }`; with an errorCode it has failed.
 */
export function createOutbox({ api, organizationId, getAccount, reportError }) {
  const keyPrefix = `outbox/${organizationId}/`;
  const store = createStore(() => ({ items: [], damagedRecords: [] }));
  let lastSequence = 0;
  let isStopped = false;

  const getKey = (item) => `${keyPrefix}${item.id}`;
  const updateItems = (update) => store.setState(({ items }) => ({ items: update(items) }));

  /** Reports whether the current session may see and send item. Other items wait for a colleague. */
  function isPermitted(item) {
    const me = getAccount();
    return (
      me?.organization?.id === organizationId &&
      me.permissions.includes(OUTBOX_TYPES[item.type].permission) &&
      me.stores.some(({ id }) => id === item.storeId)
    );
  }

  async function setErrorCode(item, errorCode) {
    const updatedItem = { ...item, errorCode };
    await writeRecord(getKey(item), updatedItem);
    updateItems((items) => items.map((other) => (other.id === item.id ? updatedItem : other)));
  }

  async function remove(item) {
    await removeRecord(getKey(item));
    updateItems((items) => items.filter((other) => other.id !== item.id));
  }

  async function sendItem(item) {
    try {
      await OUTBOX_TYPES[item.type].send(api, item.payload);
    } catch (error) {
      if (!isPermanentRefusal(error)) {
        throw error;
      }
      await setErrorCode(item, error.code);
      return;
    }
    await remove(item);
  }

  async function sendPendingItems() {
    for (const item of store.getState().items) {
      if (!isStopped && !item.errorCode && isPermitted(item)) {
        await sendItem(item);
      }
    }
  }
  const sender = createRetryingTask(sendPendingItems, reportError);

  return {
    store,
    isPermitted,
    /** Sends what is pending. It never rejects; a failure is retried with backoff. */
    flush: sender.run,

    async load() {
      const records = await readRecords(keyPrefix, isItem);
      const items = records.flatMap(({ data }) => data ?? []).sort((first, second) => first.sequence - second.sequence);
      lastSequence = items.at(-1)?.sequence ?? 0;
      store.setState({ items, damagedRecords: records.filter(({ data }) => !data) });
    },

    /** Stores the item and the `[key, data]` pairs of companionRecords in one write, or throws StorageError. */
    async enqueue({ id, type, storeId, payload }, companionRecords = []) {
      const item = { id, type, storeId, payload, sequence: ++lastSequence, createdAt: new Date().toISOString() };
      await writeRecords([[getKey(item), item], ...companionRecords]);
      updateItems((items) => [...items, item]);
      sender.run();
    },

    stop() {
      isStopped = true;
      sender.stop();
    },
  };
}
