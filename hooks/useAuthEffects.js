import { useEffect } from 'react';

import { addPendingSignOut, sendPendingSignOuts } from '../api/pendingSignOuts';
import { useServices } from '../context/ServicesProvider';
import { addSessionEndListener } from '../store/sessionStore';
import { useAppStateChange } from './useAppStateChange';
import { useIsOffline } from './useIsOffline';

/** Revokes a session on the server after Sign out: at once, or on the next connection. */
export function useAuthEffects() {
  const { secureStorage } = useServices();
  const isOffline = useIsOffline();

  useEffect(
    () =>
      addSessionEndListener(async (session) => {
        if (session.reason === 'signed_out') {
          await addPendingSignOut(secureStorage, session);
          await sendPendingSignOuts(secureStorage);
        }
      }),
    [secureStorage],
  );

  useEffect(() => {
    if (!isOffline) {
      sendPendingSignOuts(secureStorage);
    }
  }, [isOffline, secureStorage]);

  useAppStateChange((appState) => {
    if (appState === 'active') {
      sendPendingSignOuts(secureStorage);
    }
  });
}
