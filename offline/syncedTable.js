import { createStore } from 'zustand';

import { decodeRecord, encodeRecord } from './records';
import { serializeTask } from './tasks';

// The log is rewritten at start-up once it holds this many rows more than the table.
const MAX_SUPERSEDED_ROWS = 5000;

const isPage = (page) => page.items.every(Boolean) && typeof page.cursor === 'string';

/**
 * Keeps a copy of a server table that syncs by cursor. On disk it is a log with one page
 * on each line, so a small change appends a line and never rewrites the file.
 * `onChange` receives `{ previous, next }` for each changed row, or null after loading and after a reset.
 * The store's `changes` is the same value, and belongs to its current `revision`.
 */
export function createSyncedTable({ fileName, files, fetchPage, getId, onChange, reportError }) {
  const rowsById = new Map();
  const store = createStore(() => ({ revision: 0, changes: null, isLoaded: false, syncedAt: null, syncError: null }));
  let cursor;
  let isFileCurrent = true;

  function applyPage(page) {
    if (page.reset) {
      rowsById.clear();
    }
    page.items.forEach((row) => rowsById.set(getId(row), row));
    page.deletedIds?.forEach((id) => rowsById.delete(id));
    cursor = page.cursor;
  }

  /** Returns what applying page will change. A page names each row once. */
  function listChanges(page) {
    return [
      ...page.items.map((next) => ({ previous: rowsById.get(getId(next)), next })),
      ...(page.deletedIds ?? []).map((id) => ({ previous: rowsById.get(id) })),
    ];
  }

  function publishChanges(changes, status) {
    onChange?.(changes);
    store.setState(({ revision }) => ({ ...status, revision: revision + 1, changes }));
  }

  async function savePage(page) {
    try {
      if (isFileCurrent && !page.reset) {
        await files.appendText(fileName, `${encodeRecord(page)}\n`);
      } else {
        await files.writeText(fileName, `${encodeRecord({ ...page, items: [...rowsById.values()] })}\n`);
      }
      isFileCurrent = true;
    } catch (error) {
      // The rows stay usable in memory. Appending after the gap would lose this page for good.
      isFileCurrent = false;
      reportError(error);
    }
  }

  async function readLines() {
    try {
      return (await files.readText(fileName))?.split('\n').filter(Boolean) ?? [];
    } catch (error) {
      isFileCurrent = false;
      reportError(error);
      return [];
    }
  }

  /** Replays the log up to its first damaged line. The next sync downloads the rest again. */
  async function load() {
    const lines = await readLines();
    let loggedRowCount = 0;
    let syncedAt = null;
    for (const line of lines) {
      const page = decodeRecord(line, isPage);
      if (!page) {
        isFileCurrent = false;
        break;
      }
      applyPage(page);
      loggedRowCount += page.items.length + 1;
      syncedAt = page.syncedAt;
    }
    isFileCurrent &&= loggedRowCount - rowsById.size < MAX_SUPERSEDED_ROWS;
    publishChanges(null, { isLoaded: true, syncedAt });
  }

  async function fetchNextPage() {
    try {
      return await fetchPage(cursor);
    } catch (error) {
      if (error.code !== 'invalid_cursor') {
        throw error;
      }
      // The stored cursor is damaged, and would be refused on every retry.
      return { ...(await fetchPage(undefined)), reset: true };
    }
  }

  async function pullPage() {
    const page = await fetchNextPage();
    const changes = page.reset ? null : listChanges(page);
    applyPage(page);
    const syncedAt = page.hasMore ? store.getState().syncedAt : new Date().toISOString();
    if (changes?.length === 0) {
      store.setState({ syncedAt, syncError: null });
    } else {
      publishChanges(changes, { syncedAt, syncError: null });
    }
    await savePage({ ...page, syncedAt });
    return page.hasMore;
  }

  const sync = serializeTask(async () => {
    try {
      let hasMore = true;
      while (hasMore) {
        hasMore = await pullPage();
      }
    } catch (syncError) {
      store.setState({ syncError });
      throw syncError;
    }
  });

  return { store, rowsById, load, sync };
}
