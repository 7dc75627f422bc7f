import { useQuery } from '@tanstack/react-query';

import { verifyPassword } from '../api/security';
import { useServices } from '../context/ServicesProvider';
import i18n from '../i18n';
import { unlockApp, useAppLockStore } from '../store/appLockStore';
import { useCredentialMutation } from './useCredentialMutation';
import { useCurrentUserId } from './useCurrentUser';
import { useUserKey } from './useUserKey';

export function useIsAppLockEnabled() {
  const userId = useCurrentUserId();
  return useAppLockStore(({ enabledUserId }) => enabledUserId !== null && enabledUserId === userId);
}

export function useIsAppLocked() {
  const isEnabled = useIsAppLockEnabled();
  return useAppLockStore((state) => isEnabled && state.isLocked);
}

/** Refetched on each return to the foreground, such as from the system settings. */
export function useBiometricsAvailability() {
  const { biometrics } = useServices();
  const queryKey = [...useUserKey(), 'biometrics-availability'];
  return useQuery({ queryKey, queryFn: () => biometrics.getAvailability() }).data;
}

/** Returns the function that shows the system prompt and resolves with true on success. */
export function useBiometricPrompt() {
  const { biometrics } = useServices();
  // On a cold start, the `t` of the first render still has the default language.
  return () =>
    biometrics.authenticate({
      promptMessage: i18n.t('security:lock.prompt'),
      cancelLabel: i18n.t('common:actions.cancel'),
    });
}

export function useUnlockWithPassword() {
  return useCredentialMutation({ mutationFn: verifyPassword, onSuccess: unlockApp });
}
