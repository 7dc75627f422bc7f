import { useQueryClient } from '@tanstack/react-query';
import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';

import { useProfileSyncStore } from '../store/profileSyncStore';
import { useNotificationKeys } from './useNotificationKeys';
import { useSocketEvent } from './useSocketEvent';
import { useSetUnreadCount } from './useUnreadCounts';

const REFETCH_DEBOUNCE_MS = 300;
const REFETCH_MAX_WAIT_MS = 10_000;

/** Keeps the cached counts, list and preferences current. */
export function useNotificationEvents() {
  const queryClient = useQueryClient();
  const { listKey, prefsKey, summaryKey } = useNotificationKeys();
  const setUnreadCount = useSetUnreadCount();

  const scheduleRefetch = useMemo(() => {
    function refetchNotifications() {
      queryClient.invalidateQueries({ queryKey: listKey });
      // The counts of concurrent events can arrive out of order.
      queryClient.invalidateQueries({ queryKey: summaryKey });
    }
    return debounce(refetchNotifications, REFETCH_DEBOUNCE_MS, { maxWait: REFETCH_MAX_WAIT_MS });
  }, [queryClient, listKey, summaryKey]);

  useEffect(() => scheduleRefetch.cancel, [scheduleRefetch]);

  useSocketEvent('notification:count', (count) => {
    setUnreadCount(count);
    scheduleRefetch();
  });

  useSocketEvent('notification:prefs', (prefs) => queryClient.setQueryData(prefsKey, prefs));

  // Quiet hours follow the timezone that this device saves to the profile.
  useEffect(
    () =>
      useProfileSyncStore.subscribe(() => queryClient.invalidateQueries({ queryKey: prefsKey })),
    [queryClient, prefsKey],
  );
}
