import { useEffect, useState } from 'react';

import { persistQueries, restoreQueries } from '../api/queryPersistence';
import { restorePersistedStores } from '../store/persistedStore';
import { persistSession, restoreSession } from '../store/sessionStore';

/** Restores the state of the previous run, then stores each change. Returns true once restored. */
export function useStoredState(secureStorage) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // A part that cannot be read keeps its defaults and does not affect the others.
    Promise.allSettled([
      restoreSession(secureStorage),
      restorePersistedStores(),
      restoreQueries(),
    ]).then(() => setIsRestored(true));
  }, [secureStorage]);

  useEffect(() => persistSession(secureStorage), [secureStorage]);
  useEffect(() => persistQueries(), []);

  return isRestored;
}
