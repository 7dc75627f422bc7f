import { useEffect } from 'react';

import { useServices } from '../context/ServicesProvider';
import { addSessionEndListener } from '../store/sessionStore';

/** Removes the shown notifications when the session ends, because they hold ticket text. */
export function useNotificationCleanup() {
  const { push } = useServices();

  useEffect(
    () =>
      addSessionEndListener(() => {
        push.dismissNotifications(() => true);
        push.setBadgeCount(0);
      }),
    [push],
  );
}
