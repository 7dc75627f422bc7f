import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  disableTwoFactor,
  enableTwoFactor,
  getTwoFactorStatus,
  regenerateRecoveryCodes,
  startTwoFactorEnrollment,
} from '../api/security';
import { useCredentialMutation } from './useCredentialMutation';
import { createCurrentUserQuery } from './useCurrentUser';
import { useUserKey } from './useUserKey';

function createStatusKey(userKey) {
  return [...userKey, 'two-factor'];
}

function useTwoFactorChange(mutationFn) {
  const queryClient = useQueryClient();
  const userKey = useUserKey();
  return useCredentialMutation({
    mutationFn,
    // Also after a failure: the server may have made a change whose response was lost.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: createStatusKey(userKey) });
      queryClient.invalidateQueries({ queryKey: createCurrentUserQuery(userKey).queryKey });
    },
  });
}

export function useTwoFactorStatus() {
  return useQuery({ queryKey: createStatusKey(useUserKey()), queryFn: getTwoFactorStatus });
}

export function useStartTwoFactorEnrollment() {
  return useCredentialMutation({ mutationFn: startTwoFactorEnrollment });
}

export function useEnableTwoFactor() {
  return useTwoFactorChange(enableTwoFactor);
}

export function useRegenerateRecoveryCodes() {
  return useTwoFactorChange(regenerateRecoveryCodes);
}

export function useDisableTwoFactor() {
  return useTwoFactorChange(disableTwoFactor);
}
