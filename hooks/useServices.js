import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext(null);

/** Returns the app-wide services of offline/services.js. */
export function useServices() {
  return use(ServicesContext);
}

export function useDevice() {
  return useServices().device;
}

export function useIsOnline() {
  return useStore(useServices().connection, (state) => state.isOnline);
}
