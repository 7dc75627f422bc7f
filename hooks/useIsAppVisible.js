import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useIsAppLocked } from './useAppLock';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the app is unlocked and not in the background. */
export function useIsAppVisible() {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isLocked = useIsAppLocked();
  return appState !== 'background' && !isLocked;
}
