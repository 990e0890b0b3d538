import { secureStorage } from '../../device/secureStorage';

jest.mock('expo-secure-store', () => {
  const valuesByKey = new Map();
  return {
    getItemAsync: async (key) => valuesByKey.get(key) ?? null,
    setItemAsync: async (key, value) => void valuesByKey.set(key, value),
    deleteItemAsync: async (key) => void valuesByKey.delete(key),
  };
});

test('a stored value is read back', async () => {
  await secureStorage.setItem('token', 'secret');

  expect(await secureStorage.getItem('token')).toBe('secret');
});

test('a removed value reads as null', async () => {
  await secureStorage.setItem('token', 'secret');

  await secureStorage.removeItem('token');

  expect(await secureStorage.getItem('token')).toBeNull();
});
