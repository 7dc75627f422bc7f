import { useForegroundReport } from './useForegroundReport';
import { useNotificationEvents } from './useNotificationEvents';
import { usePushDisplay } from './usePushDisplay';
import { usePushRegistration } from './usePushRegistration';
import { useReadThreadNotifications } from './useReadThreadNotifications';
import { useVisibleThread } from './useVisibleThread';

export function useNotificationEffects() {
  const visibleThread = useVisibleThread();

  useNotificationEvents();
  useForegroundReport();
  usePushRegistration();
  usePushDisplay(visibleThread);
  useReadThreadNotifications(visibleThread);
}
