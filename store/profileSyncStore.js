import { createPersistedStore } from './persistedStore';
import { addSessionEndListener } from './sessionStore';

const INITIAL_STATE = { locale: null, timezone: null };

/** The locale and timezone that this device last saved to the user's profile. */
export const useProfileSyncStore = createPersistedStore('profile-sync', () => INITIAL_STATE);

addSessionEndListener(() => useProfileSyncStore.setState(INITIAL_STATE));
