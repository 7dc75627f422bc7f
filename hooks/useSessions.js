import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { changePassword, listSessions, revokeOtherSessions, revokeSession } from '../api/security';
import { getErrorMessage } from '../i18n/errorMessage';
import { showErrorToast, showSuccessToast } from '../utils/toast';
import { useCredentialMutation } from './useCredentialMutation';
import { useUserKey } from './useUserKey';

const isCurrentSession = (session) => session.isCurrent;

function useSessionsKey() {
  return [...useUserKey(), 'sessions'];
}

function useFilterSessions() {
  const queryClient = useQueryClient();
  const queryKey = useSessionsKey();
  return (isKept) => queryClient.setQueryData(queryKey, (sessions) => sessions?.filter(isKept));
}

function useRevocation({ mutationFn, isKept, successMessage }) {
  const filterSessions = useFilterSessions();
  return useMutation({
    mutationFn,
    onSuccess() {
      filterSessions(isKept);
      showSuccessToast(successMessage);
    },
    onError: (error) => showErrorToast(getErrorMessage(error)),
  });
}

/** Always refetched on mount, so that a device that has just signed in is listed. */
export function useSessions() {
  return useQuery({ queryKey: useSessionsKey(), queryFn: listSessions, staleTime: 0 });
}

export function useRevokeSession(sessionId, successMessage) {
  return useRevocation({
    mutationFn: () => revokeSession(sessionId),
    isKept: (session) => session.id !== sessionId,
    successMessage,
  });
}

export function useRevokeOtherSessions(successMessage) {
  return useRevocation({
    mutationFn: revokeOtherSessions,
    isKept: isCurrentSession,
    successMessage,
  });
}

/** The server also revokes the other sessions. */
export function useChangePassword() {
  const filterSessions = useFilterSessions();
  return useCredentialMutation({
    mutationFn: changePassword,
    onSuccess: () => filterSessions(isCurrentSession),
  });
}
