import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const stores = [];

/**
 * Creates a store that is kept in AsyncStorage under `name` and restored before the first screen.
 * `options` go to zustand's persist middleware.
 */
export function createPersistedStore(name, initializer, options) {
  const storage = createJSONStorage(() => AsyncStorage);
  const store = create(persist(initializer, { name, storage, skipHydration: true, ...options }));
  stores.push(store);
  return store;
}

export function restorePersistedStores() {
  return Promise.all(stores.map((store) => store.persist.rehydrate()));
}
