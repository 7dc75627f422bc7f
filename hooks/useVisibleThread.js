import { useMemo, useState, useSyncExternalStore } from 'react';

import { navigationRef } from '../navigation/navigationRef';
import { useAppLockStore } from '../store/appLockStore';
import { useAppStateChange } from './useAppStateChange';
import { useCurrentUserId } from './useCurrentUser';

function subscribeToNavigation(listener) {
  return navigationRef.addListener('state', listener);
}

function useFocusedRouteParam(routeName, paramName) {
  return useSyncExternalStore(subscribeToNavigation, () => {
    const route = navigationRef.isReady() ? navigationRef.getCurrentRoute() : undefined;
    return route?.name === routeName ? route.params[paramName] : undefined;
  });
}

/** Returns `{ticketId}` or `{chatId}` for the thread that the user can see now, or null. */
export function useVisibleThread() {
  const ticketId = useFocusedRouteParam('Ticket', 'ticketId');
  const chatId = useFocusedRouteParam('Chat', 'chatId');
  const userId = useCurrentUserId();
  const isLocked = useAppLockStore((state) => state.enabledUserId === userId && state.isLocked);
  const [isInBackground, setIsInBackground] = useState(false);

  useAppStateChange((appState) => setIsInBackground(appState === 'background'));

  return useMemo(() => {
    if (isLocked || isInBackground || !(ticketId || chatId)) {
      return null;
    }
    return ticketId ? { ticketId } : { chatId };
  }, [ticketId, chatId, isLocked, isInBackground]);
}
