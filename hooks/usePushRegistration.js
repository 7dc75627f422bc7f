import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import isEqual from 'lodash/isEqual';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../context/ServicesProvider';
import { useWorkspaceStore } from '../store/workspaceStore';
import { useNotificationKeys } from './useNotificationKeys';
import { useNotificationSummary } from './useNotificationSummary';
import { usePushPermission } from './usePushPermission';

function useRegistrationMutation() {
  const queryClient = useQueryClient();
  const { push } = useServices();
  const { summaryKey } = useNotificationKeys();

  return useMutation({
    scope: { id: 'push-registration' },
    mutationFn: (registration) =>
      registration
        ? push.register(registration.token, registration.workspaceId)
        : push.unregister(),
    onSuccess: (_result, pushRegistration) =>
      queryClient.setQueryData(
        summaryKey,
        (summary) => summary && { ...summary, pushRegistration },
      ),
  });
}

/**
 * Keeps the server's registration equal to this device's token and active workspace. A failed
 * request is repeated after the summary's next refetch.
 */
export function usePushRegistration() {
  const { push } = useServices();
  const { permission } = usePushPermission();
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);
  const { data: summary, dataUpdatedAt, isFetching, isSuccess } = useNotificationSummary();
  const isSummaryCurrent = isSuccess && !isFetching;
  const { mutate, isPending } = useRegistrationMutation();
  // A device without a token still gets pushes over the socket, so this query's error is ignored.
  const { data: token } = useQuery({
    queryKey: ['device', 'push-token'],
    queryFn: push.getToken,
    enabled: permission === 'granted',
  });

  const saveRegistration = useEffectEvent((registration) => {
    if (!isPending) {
      mutate(registration);
    }
  });

  useEffect(() => {
    if (!isSummaryCurrent) {
      return;
    }
    const registration = { token, workspaceId };
    if (permission === 'granted' && token && !isEqual(summary.pushRegistration, registration)) {
      saveRegistration(registration);
    } else if (permission === 'denied' && summary.pushRegistration) {
      saveRegistration(null);
    }
  }, [isSummaryCurrent, summary, dataUpdatedAt, permission, token, workspaceId]);
}
