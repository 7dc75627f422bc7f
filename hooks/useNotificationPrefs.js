import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { updateCurrentUser } from '../api/account';
import { getNotificationPrefs, updateNotificationPrefs } from '../api/notifications';
import { useDeviceTimeZone } from './useDeviceSetting';
import { useNotificationKeys } from './useNotificationKeys';

// Bounds the polling of a phone whose clock is ahead of the server's.
const MIN_REFETCH_DELAY_MS = 5000;

function getDelayUntilStateChange({ state: { status, data } }) {
  const changeTimes = [data?.quietHoursChangeAt, data?.pausedUntil].filter(Boolean).map(Date.parse);
  if (status !== 'success' || changeTimes.length === 0) {
    return false;
  }
  return Math.max(Math.min(...changeTimes) - Date.now(), MIN_REFETCH_DELAY_MS);
}

function previewChanges(prefs, { pause, quietTz, ...fields }) {
  return { ...prefs, ...fields, ...(quietTz && { quietTz, isQuietTzPinned: true }) };
}

/** The preferences with the server's computed state, refetched when that state changes. */
export function useNotificationPrefs() {
  const { prefsKey } = useNotificationKeys();
  return useQuery({
    queryKey: prefsKey,
    queryFn: getNotificationPrefs,
    refetchInterval: getDelayUntilStateChange,
    meta: { persist: true },
  });
}

/**
 * `prefs` is `savedPrefs` with the pending changes applied, so a control responds at once and a
 * failed save restores it.
 */
export function useNotificationPrefsEditor(savedPrefs, { onSaved, onError }) {
  const queryClient = useQueryClient();
  const { prefsKey } = useNotificationKeys();
  const deviceTimeZone = useDeviceTimeZone();

  const { mutate: savePrefs } = useMutation({
    mutationKey: prefsKey,
    scope: { id: 'notification-prefs' },
    async mutationFn(changes) {
      if (changes.quietTz === null) {
        // The profile can hold the zone of another device.
        await updateCurrentUser({ timezone: deviceTimeZone });
      }
      return updateNotificationPrefs(changes);
    },
    async onSuccess(prefs) {
      await queryClient.cancelQueries({ queryKey: prefsKey });
      queryClient.setQueryData(prefsKey, prefs);
      onSaved();
    },
    onError,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: prefsKey, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  return { prefs: pendingChanges.reduce(previewChanges, savedPrefs), savePrefs };
}
