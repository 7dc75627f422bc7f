import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** An "inactive" app, such as one behind a system prompt, is still in the foreground. */
export function useIsForeground() {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
