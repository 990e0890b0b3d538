const callbacks = [];
let isSuspended = false;

/** Stands in for requestIdleCallback. Jest has no idle periods, so deferred work continues in a microtask. */
export function requestIdleCallback(callback) {
  if (isSuspended) {
    callbacks.push(callback);
  } else {
    Promise.resolve().then(callback);
  }
}

/** Holds back the app's deferred work, as a busy thread does, until resumeIdleWork or the end of the test. */
export function suspendIdleWork() {
  isSuspended = true;
}

export function resumeIdleWork() {
  isSuspended = false;
  callbacks.splice(0).forEach(requestIdleCallback);
}

export function resetIdleWork() {
  isSuspended = false;
  callbacks.length = 0;
}
