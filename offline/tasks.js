const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const IDLE_TIMEOUT_MS = 500;

/** Resolves when no input or rendering is waiting. A browser that stays busy resolves it after IDLE_TIMEOUT_MS. */
export function waitForIdle() {
  return new Promise((resolve) => requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
}

/** Returns an exponential delay with jitter, so that phones do not all return at once after an outage. */
export function getRetryDelay(failureCount) {
  const ceiling = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return ceiling * (0.5 + Math.random() / 2);
}

/**
 * Wraps task so that runs never overlap. Calls made during a run share one further run,
 * so the returned promise always covers whatever changed before the call.
 */
export function serializeTask(task) {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function startRun() {
    isRunQueued = false;
    return task();
  }

  return function runTask() {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}

/**
 * Returns `{ run, stop }` for background work. `run` never rejects: it passes a failure to onError
 * and runs task again after a growing delay, until it succeeds or `stop` is called.
 */
export function createRetryingTask(task, onError) {
  let failureCount = 0;
  let retryTimer;
  let isStopped = false;

  const run = serializeTask(async () => {
    clearTimeout(retryTimer);
    if (isStopped) {
      return;
    }
    try {
      await task();
      failureCount = 0;
    } catch (error) {
      retryTimer = isStopped ? undefined : setTimeout(run, getRetryDelay(failureCount++));
      onError(error);
    }
  });

  function stop() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { run, stop };
}
