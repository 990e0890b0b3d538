import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';

const subscribeToNothing = () => () => {};

/**
 * Like zustand's useStore, but a change does not render a screen that is behind another one.
 * The screen gets the current value when it returns to the front.
 */
export function useFocusedStore(store, selector) {
  const isFocused = useIsFocused();
  return useSyncExternalStore(isFocused ? store.subscribe : subscribeToNothing, () => selector(store.getState()));
}
