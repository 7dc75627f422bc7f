import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { verifyPassword } from '../api/security';
import { useServices } from '../context/ServicesProvider';
import { unlockApp, useAppLockStore } from '../store/appLockStore';
import { useCredentialMutation } from './useCredentialMutation';
import { useCurrentUserId } from './useCurrentUser';
import { useUserKey } from './useUserKey';

export function useIsAppLockEnabled() {
  const userId = useCurrentUserId();
  return useAppLockStore(({ enabledUserId }) => enabledUserId !== null && enabledUserId === userId);
}

/** Refetched on each return to the foreground, such as from the system settings. */
export function useBiometricsAvailability() {
  const { biometrics } = useServices();
  const queryKey = [...useUserKey(), 'biometrics-availability'];
  return useQuery({ queryKey, queryFn: () => biometrics.getAvailability() }).data;
}

/** Returns the function that shows the system prompt and resolves with true on success. */
export function useBiometricPrompt() {
  const { t } = useTranslation('security');
  const { biometrics } = useServices();
  return () =>
    biometrics.authenticate({
      promptMessage: t('lock.prompt'),
      cancelLabel: t('common:actions.cancel'),
    });
}

export function useUnlockWithPassword() {
  return useCredentialMutation({ mutationFn: verifyPassword, onSuccess: unlockApp });
}
