import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Settings of this device. They outlive a session. */
export const usePreferencesStore = create(
  persist(
    (set) => ({
      /** @type {'system' | 'light' | 'dark'} */
      appearance: 'system',
      /** A language code that overrides the device language, or null. */
      language: null,
      setAppearance: (appearance) => set({ appearance }),
      setLanguage: (language) => set({ language }),
    }),
    { name: 'preferences', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);
