import { createPersistedStore } from './persistedStore';

/** Settings of this device. They outlive a session. */
export const usePreferencesStore = createPersistedStore('preferences', (set) => ({
  /** @type {'system' | 'light' | 'dark'} */
  appearance: 'system',
  /** A language code that overrides the device language, or null. */
  language: null,
  setAppearance: (appearance) => set({ appearance }),
  setLanguage: (language) => set({ language }),
}));
