import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Calls listener with whether the phone has a network, on every change. Returns the function that unsubscribes. */
  subscribe(listener) {
    let previousKey;
    const subscription = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
      // Android repeats the state on each change of signal strength, and every call restarts the sync.
      const key = [type, isConnected, isInternetReachable].join();
      if (key !== previousKey) {
        previousKey = key;
        listener(Boolean(isConnected));
      }
    });
    return () => subscription.remove();
  },
};
