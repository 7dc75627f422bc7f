import { useMemo } from 'react';

import { useUserKey } from './useUserKey';
import { useWorkspaceKey } from './useWorkspaceKey';

export function useNotificationKeys() {
  const userKey = useUserKey();
  const workspaceKey = useWorkspaceKey();

  return useMemo(
    () => ({
      listKey: [...workspaceKey, 'notifications'],
      prefsKey: [...userKey, 'notification-prefs'],
      summaryKey: [...userKey, 'notification-summary'],
    }),
    [userKey, workspaceKey],
  );
}
