import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** True from a lost network or an unanswered request until the server answers again. */
export function useIsOffline() {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
