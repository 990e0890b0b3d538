// The same rule as the server's.
const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 15 * 60 * 1000;

/** A lockout is `{ failureTimes, lockedUntil }`, in milliseconds since the epoch. */
export const EMPTY_LOCKOUT = { failureTimes: [], lockedUntil: 0 };

export function addFailure(lockout, now) {
  const failureTimes = [...lockout.failureTimes.filter((time) => time > now - LOCK_DURATION_MS), now];
  const lockedUntil = failureTimes.length >= MAX_FAILURE_COUNT ? now + LOCK_DURATION_MS : lockout.lockedUntil;
  return { failureTimes, lockedUntil };
}

export function countAttemptsLeft({ failureTimes }) {
  return Math.max(0, MAX_FAILURE_COUNT - failureTimes.length);
}

export function getLockedSeconds({ lockedUntil }, now) {
  return Math.max(0, Math.ceil((lockedUntil - now) / 1000));
}
