import AsyncStorage from '@react-native-async-storage/async-storage';

/** Raise this together with a migration in decodeRecord when a stored shape changes. */
const FORMAT_VERSION = 1;

/** The phone could not save a record, typically because its storage is full. */
export class StorageError extends Error {
  name = 'StorageError';
  code = 'storage_failed';
}

export function encodeRecord(data) {
  return JSON.stringify({ formatVersion: FORMAT_VERSION, data });
}

/** Returns the data in text, or null when text is missing, damaged or fails isValid. */
export function decodeRecord(text, isValid) {
  try {
    const { formatVersion, data } = JSON.parse(text);
    return formatVersion === FORMAT_VERSION && isValid(data) ? data : null;
  } catch {
    return null;
  }
}

export async function readRecord(key, isValid) {
  return decodeRecord(await AsyncStorage.getItem(key), isValid);
}

// One unreadable row fails a whole multiGet, and must not hide the other records.
async function readPairs(keys) {
  try {
    return await AsyncStorage.multiGet(keys);
  } catch {
    return Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => null)]));
  }
}

/**
 * Returns `{ key, text, data }` for each key with prefix. `data` is null for a damaged record,
 * and `text` is null too when storage could not read it.
 */
export async function readRecords(prefix, isValid) {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const pairs = await readPairs(keys);
  return pairs.map(([key, text]) => ({ key, text, data: decodeRecord(text, isValid) }));
}

/** Writes every `[key, data]` pair in one storage operation, or throws StorageError. */
export async function writeRecords(entries) {
  try {
    await AsyncStorage.multiSet(entries.map(([key, data]) => [key, encodeRecord(data)]));
  } catch (cause) {
    throw new StorageError(`Writing ${entries.length} records failed`, { cause });
  }
}

export function writeRecord(key, data) {
  return writeRecords([[key, data]]);
}

export function removeRecord(key) {
  return AsyncStorage.removeItem(key);
}
