import { usePushPermission } from '../../hooks/usePushPermission';
import { usePushInvitationStore } from '../../store/pushInvitationStore';

export function useShouldInviteToPush() {
  const { permission } = usePushPermission();
  const isDismissed = usePushInvitationStore((state) => state.isDismissed);
  return permission === 'undetermined' && !isDismissed;
}
