import AsyncStorage from '@react-native-async-storage/async-storage';

import {
  CACHE_KEY_PREFIX,
  cacheStorage,
  MAX_ENTRY_COUNT,
  MAX_ENTRY_LENGTH,
  MAX_TOTAL_LENGTH,
} from './cacheStorage';

const createKey = (index) => `${CACHE_KEY_PREFIX}-${index}`;

async function writeEntries(entryCount, value) {
  const keys = Array.from({ length: entryCount }, (_, index) => createKey(index));
  for (const key of keys) {
    await cacheStorage.setItem(key, value);
  }
  return keys;
}

beforeEach(() => cacheStorage.clear());

test('evicts the oldest entry above the entry count limit', async () => {
  const keys = await writeEntries(MAX_ENTRY_COUNT + 1, '{}');

  expect(await AsyncStorage.getAllKeys()).toEqual(keys.slice(1));
});

test('evicts the oldest entry above the total length limit', async () => {
  const keys = await writeEntries(
    MAX_TOTAL_LENGTH / MAX_ENTRY_LENGTH + 1,
    'x'.repeat(MAX_ENTRY_LENGTH),
  );

  expect(await AsyncStorage.getAllKeys()).toEqual(keys.slice(1));
});

test('removes an entry whose new value is too long', async () => {
  await cacheStorage.setItem(createKey(0), '{}');

  await cacheStorage.setItem(createKey(0), 'x'.repeat(MAX_ENTRY_LENGTH + 1));

  expect(await cacheStorage.entries()).toEqual([]);
});

test('clears only its own keys', async () => {
  await AsyncStorage.setItem('drafts', '{}');
  await writeEntries(2, '{}');

  await cacheStorage.clear();

  expect(await AsyncStorage.getAllKeys()).toEqual(['drafts']);
});
