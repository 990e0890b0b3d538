import { addNetworkStateListener } from 'expo-network';

export const network = {
  /** Calls listener with whether the phone has a network, on every change. Returns the function that unsubscribes. */
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) => listener(Boolean(isConnected)));
    return () => subscription.remove();
  },
};
