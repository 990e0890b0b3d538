import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const TICK_INTERVAL_MS = 30_000;

// Timers are suspended in the background, so returning from it is a tick too.
function subscribeToClock(onTick) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Returns getValue(), a primitive that depends on the current time, and renders again when it changes. */
export function useClock(getValue) {
  return useSyncExternalStore(subscribeToClock, getValue);
}
