import { useMutation } from '@tanstack/react-query';

import { sendTestPush } from '../api/push';
import { usePushPermission } from './usePushPermission';

/** Asks for permission first. Without it, the outcome is "no_permission" and nothing is sent. */
export function useSendTestPush() {
  const { requestPermission } = usePushPermission();

  return useMutation({
    async mutationFn() {
      const permission = await requestPermission();
      return permission === 'granted' ? sendTestPush() : { outcome: 'no_permission' };
    },
  });
}
