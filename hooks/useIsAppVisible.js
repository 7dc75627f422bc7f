import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAppLockStore } from '../store/appLockStore';
import { useIsAppLockEnabled } from './useAppLock';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Whether the app is unlocked and not in the background. */
export function useIsAppVisible() {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isLockEnabled = useIsAppLockEnabled();
  const isLocked = useAppLockStore((state) => isLockEnabled && state.isLocked);
  return appState !== 'background' && !isLocked;
}
