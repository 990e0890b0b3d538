import { setImmediate } from 'node:timers/promises';

export const STORAGE_FAULTS = {
  crashBeforeWrite: 0.005,
  crashAfterWrite: 0.005,
  // Only the first key of a write reaches the disk, as is possible on iOS.
  crashDuringWrite: 0.005,
  failedWrite: 0.005,
};

/**
 * Returns an AsyncStorage in memory whose writes suffer STORAGE_FAULTS. `getProcess()` returns the
 * running app process, `{ hasCrashed, crash }`. An operation of a crashed process never settles.
 */
export function createFaultyStorage({ random, getProcess, onFault }) {
  const textsByKey = new Map();

  async function runOperation(operation) {
    const appProcess = getProcess();
    await setImmediate();
    const result = appProcess.hasCrashed ? undefined : operation(appProcess);
    return appProcess.hasCrashed ? new Promise(() => {}) : result;
  }

  /** Applies `[key, text]` pairs. A null text removes the key. */
  function applyPairs(pairs, appProcess) {
    const fault = random.drawFault(STORAGE_FAULTS);
    const appliedCount = { crashBeforeWrite: 0, failedWrite: 0, crashDuringWrite: 1 }[fault] ?? pairs.length;
    for (const [key, text] of pairs.slice(0, appliedCount)) {
      if (text === null) {
        textsByKey.delete(key);
      } else {
        textsByKey.set(key, text);
      }
    }
    if (fault) {
      onFault(fault);
      if (fault === 'failedWrite') {
        throw new Error('database or disk is full');
      }
      appProcess.crash();
    }
  }

  return {
    getAllKeys: () => runOperation(() => [...textsByKey.keys()]),
    getItem: (key) => runOperation(() => textsByKey.get(key) ?? null),
    multiGet: (keys) => runOperation(() => keys.map((key) => [key, textsByKey.get(key) ?? null])),
    multiSet: (pairs) => runOperation((appProcess) => applyPairs(pairs, appProcess)),
    removeItem: (key) => runOperation((appProcess) => applyPairs([[key, null]], appProcess)),
  };
}
