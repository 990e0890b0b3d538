import { serializeTask } from './tasks';
import { isPermanentRefusal } from '../api/errors';

// Prefetching shares the connection with sales, and its first delay keeps it out of start-up.
const PREFETCH_BATCH_SIZE = 3;
const PREFETCH_DELAY_MS = 1000;

const sleep = (durationMs) => new Promise((resolve) => setTimeout(resolve, durationMs));

/** Keeps each product photo in a file. filePrefix makes it leave with the workspace's other caches. */
export function createPhotoCache({ api, files, filePrefix, listProducts }) {
  const getFileName = (photoId) => `${filePrefix}photo-${photoId}.jpg`;
  const pendingLoadsById = new Map();
  const prefetchedIds = new Set();
  // After stop, a late response writes nothing: the workspace's files may already be deleted.
  let isStopped = false;

  async function findOrDownload(photoId) {
    const fileName = getFileName(photoId);
    const cachedUri = await files.getUri(fileName);
    if (cachedUri) {
      return cachedUri;
    }
    const bytes = await api.getProductPhoto(photoId);
    if (!isStopped) {
      await files.writeBytes(fileName, bytes);
    }
    return files.getUri(fileName);
  }

  /** Resolves to the photo's local URI, after downloading it on first use. */
  function load(photoId) {
    if (!pendingLoadsById.has(photoId)) {
      const pendingLoad = findOrDownload(photoId).finally(() => pendingLoadsById.delete(photoId));
      pendingLoadsById.set(photoId, pendingLoad);
    }
    return pendingLoadsById.get(photoId);
  }

  async function prefetchPhoto(photoId) {
    try {
      await load(photoId);
    } catch (error) {
      // A photo that the server no longer has must not block the others.
      if (!isPermanentRefusal(error)) {
        throw error;
      }
    }
    prefetchedIds.add(photoId);
  }

  async function listMissingIds() {
    const photoIds = listProducts()
      .map(({ photoId }) => photoId)
      .filter((photoId) => photoId && !prefetchedIds.has(photoId));
    const fileNames = new Set(photoIds.length > 0 ? await files.listNames() : []);
    photoIds.filter((id) => fileNames.has(getFileName(id))).forEach((id) => prefetchedIds.add(id));
    return photoIds.filter((id) => !prefetchedIds.has(id));
  }

  async function prefetchMissing() {
    const photoIds = await listMissingIds();
    while (photoIds.length > 0) {
      await sleep(PREFETCH_DELAY_MS);
      if (isStopped) {
        return;
      }
      await Promise.all(photoIds.splice(0, PREFETCH_BATCH_SIZE).map(prefetchPhoto));
    }
  }

  return {
    load,

    /** Downloads the photos that have no file yet. It rejects on a temporary failure, and the next call resumes. */
    prefetch: serializeTask(prefetchMissing),

    /** Deletes the photos that the `{ previous, next }` product changes have left unused. */
    async removeReplaced(changes) {
      const fileNames = changes
        .filter(({ previous, next }) => previous?.photoId && previous.photoId !== next?.photoId)
        .map(({ previous }) => getFileName(previous.photoId));
      for (const fileName of fileNames) {
        await files.remove(fileName);
      }
    },

    stop() {
      isStopped = true;
    },
  };
}
