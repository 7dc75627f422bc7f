import pickBy from 'lodash/pickBy';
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

/** Returns `{ticketId}`, `{chatId}` or `{customerId}` for the screen that the user can see now, or null. */
export function useVisibleThread() {
  const ticketId = useFocusedRouteParam('Ticket', 'ticketId');
  const chatId = useFocusedRouteParam('Chat', 'chatId');
  const customerId = useFocusedRouteParam('Customer', 'customerId');
  const isAppVisible = useIsAppVisible();

  return useMemo(() => {
    if (!isAppVisible || !(ticketId || chatId || customerId)) {
      return null;
    }
    return pickBy({ ticketId, chatId, customerId });
  }, [ticketId, chatId, customerId, isAppVisible]);
}
