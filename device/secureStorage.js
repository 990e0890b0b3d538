import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

/** The keychain on iOS and the keystore on Android. A key may hold only letters, digits, ".", "-" and "_". */
export const secureStorage = {
  getItem: (key) => getItemAsync(key),
  setItem: (key, value) => setItemAsync(key, value),
  removeItem: (key) => deleteItemAsync(key),
};
