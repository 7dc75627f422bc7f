import { useMutation } from '@tanstack/react-query';

import { useCountdown } from './useCountdown';

/**
 * A mutation that sends a password or code. A refusal with a retry time starts the `lockout`
 * countdown instead of setting `error`.
 */
export function useCredentialMutation({ initialLockoutSeconds, ...options }) {
  const lockout = useCountdown(initialLockoutSeconds);
  const mutation = useMutation({
    // The mutation cache must not keep a password after its screen closes.
    gcTime: 0,
    onError: (error) => lockout.start(error.retryAfterSeconds ?? 0),
    ...options,
  });
  return { ...mutation, lockout, error: mutation.error?.retryAfterSeconds ? null : mutation.error };
}
