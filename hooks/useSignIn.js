import { answerChallenge, requestPasswordReset, signIn } from '../api/auth';
import { useServices } from '../context/ServicesProvider';
import { unlockApp } from '../store/appLockStore';
import { clearEndReason } from '../store/sessionStore';
import { useCredentialMutation } from './useCredentialMutation';
import { useStartSession } from './useStartSession';

function useStartUnlockedSession() {
  const startSession = useStartSession();
  return (token) => {
    unlockApp();
    return startSession(token);
  };
}

/** Starts the session, unless the result holds a `challengeToken` for the second factor. */
export function useSignIn() {
  const { deviceInfo } = useServices();
  const startSession = useStartUnlockedSession();

  return useCredentialMutation({
    onMutate: clearEndReason,
    async mutationFn({ email, password }) {
      const result = await signIn({
        email,
        password,
        deviceName: deviceInfo.getDeviceName(),
        platform: deviceInfo.getPlatform(),
      });
      if (result.status === 'authenticated') {
        await startSession(result.token);
      }
      return result;
    },
  });
}

export function useAnswerChallenge({ challengeToken, retryAfterSeconds }) {
  const startSession = useStartUnlockedSession();

  return useCredentialMutation({
    initialLockoutSeconds: retryAfterSeconds,
    mutationFn: async ({ code }) => startSession(await answerChallenge({ challengeToken, code })),
  });
}

export function useRequestPasswordReset() {
  return useCredentialMutation({ mutationFn: requestPasswordReset });
}
