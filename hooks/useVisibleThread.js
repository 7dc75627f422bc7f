import { useMemo, useSyncExternalStore } from 'react';

import { navigationRef } from '../navigation/navigationRef';
import { useIsAppVisible } from './useIsAppVisible';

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
  const isAppVisible = useIsAppVisible();

  return useMemo(() => {
    if (!isAppVisible || !(ticketId || chatId)) {
      return null;
    }
    return ticketId ? { ticketId } : { chatId };
  }, [ticketId, chatId, isAppVisible]);
}
