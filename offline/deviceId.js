import { randomUUID } from 'expo-crypto';

import { readRecord, writeRecord } from './records';
import { serializeTask } from './tasks';

const KEY = 'deviceId';

/** Resolves to the UUID of this installation. Calls are serialized, so that two first calls agree on it. */
export const getDeviceId = serializeTask(async () => {
  const storedId = await readRecord(KEY, (id) => typeof id === 'string');
  if (storedId) {
    return storedId;
  }
  const id = randomUUID();
  await writeRecord(KEY, id);
  return id;
});
