import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this-device-only',
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => secureStorage.setItem('session', 'token-1'));

test('reads a stored item', async () => {
  expect(await secureStorage.getItem('session')).toBe('token-1');
});

test('removes an item', async () => {
  await secureStorage.removeItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

test('keeps items out of backups', () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: 'this-device-only',
  });
});
