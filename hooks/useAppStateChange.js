import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** @param {(appState: 'active' | 'inactive' | 'background') => void} listener */
export function useAppStateChange(listener) {
  const handleChange = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => handleChange(appState));
    return () => subscription.remove();
  }, []);
}
