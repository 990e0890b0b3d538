import { deleteItemAsync, getItemAsync, setItemAsync, WHEN_UNLOCKED_THIS_DEVICE_ONLY } from 'expo-secure-store';

// By default, an iOS backup carries the session token and the PIN hashes to another phone.
const WRITE_OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/** The keychain on iOS and the keystore on Android. A key may hold only letters, digits, ".", "-" and "_". */
export const secureStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  removeItem: (key) => deleteItemAsync(key),
};
