import { useEffect, useState } from 'react';

import { persistQueries, restoreQueries } from '../api/queryPersistence';
import { usePreferencesStore } from '../store/preferencesStore';
import { persistSession, restoreSession } from '../store/sessionStore';
import { useWorkspaceStore } from '../store/workspaceStore';

/** Restores the state of the previous run, then stores each change. Returns true once restored. */
export function useStoredState(secureStorage) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // A part that cannot be read keeps its defaults and does not affect the others.
    Promise.allSettled([
      restoreSession(secureStorage),
      useWorkspaceStore.persist.rehydrate(),
      usePreferencesStore.persist.rehydrate(),
      restoreQueries(),
    ]).then(() => setIsRestored(true));
  }, [secureStorage]);

  useEffect(() => persistSession(secureStorage), [secureStorage]);
  useEffect(() => persistQueries(), []);

  return isRestored;
}
