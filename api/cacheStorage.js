import AsyncStorage from '@react-native-async-storage/async-storage';
import sum from 'lodash/sum';

export const CACHE_KEY_PREFIX = 'query-cache';

// Android gives AsyncStorage 6 MB and cannot read an entry above 2 MB. A character takes at most
// three bytes, so the cache leaves at least half of the space to drafts.
export const MAX_TOTAL_LENGTH = 1_000_000;
export const MAX_ENTRY_LENGTH = 250_000;
export const MAX_ENTRY_COUNT = 100;

const SEPARATOR = ' ';

// Insertion order is write order, so the first key is the next to evict.
const entryLengths = new Map();

async function listKeys() {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(CACHE_KEY_PREFIX));
}

// An entry is stored as "WRITE_TIME VALUE". An unreadable one gets an empty value, which the
// query persister removes like any other value that it cannot parse.
async function readEntry(key) {
  const text = (await AsyncStorage.getItem(key).catch(() => null)) ?? '';
  const separatorIndex = text.indexOf(SEPARATOR);
  return {
    key,
    writtenAt: Number(text.slice(0, separatorIndex)),
    value: text.slice(separatorIndex + 1),
  };
}

function recordEntry(key, value) {
  entryLengths.delete(key);
  entryLengths.set(key, value.length);
}

function evictOldestEntries() {
  const evictedKeys = [];
  while (
    entryLengths.size > MAX_ENTRY_COUNT ||
    sum([...entryLengths.values()]) > MAX_TOTAL_LENGTH
  ) {
    const [oldestKey] = entryLengths.keys();
    entryLengths.delete(oldestKey);
    evictedKeys.push(oldestKey);
  }
  return Promise.all(evictedKeys.map((key) => AsyncStorage.removeItem(key)));
}

/** The part of AsyncStorage that holds cached queries, bounded in size and entry count. */
export const cacheStorage = {
  async entries() {
    const entries = await Promise.all((await listKeys()).map(readEntry));
    entries.sort((first, second) => first.writtenAt - second.writtenAt);
    entries.forEach(({ key, value }) => recordEntry(key, value));
    return entries.map(({ key, value }) => [key, value]);
  },

  async setItem(key, value) {
    if (value.length > MAX_ENTRY_LENGTH) {
      await cacheStorage.removeItem(key);
      return;
    }
    recordEntry(key, value);
    await Promise.all([
      evictOldestEntries(),
      AsyncStorage.setItem(key, `${Date.now()}${SEPARATOR}${value}`),
    ]);
  },

  async removeItem(key) {
    entryLengths.delete(key);
    await AsyncStorage.removeItem(key);
  },

  async clear() {
    entryLengths.clear();
    await Promise.all((await listKeys()).map(cacheStorage.removeItem));
  },
};
