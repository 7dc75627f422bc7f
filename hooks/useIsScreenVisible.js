import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAppLockStore } from '../store/appLockStore';
import { useAppStateChange } from './useAppStateChange';
import { useCurrentUserId } from './useCurrentUser';

/** Whether the calling screen is in front, with the app in the foreground and unlocked. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const userId = useCurrentUserId();
  const isLocked = useAppLockStore((state) => state.isLocked && state.enabledUserId === userId);
  const [isForeground, setIsForeground] = useState(true);

  useAppStateChange((appState) => setIsForeground(appState !== 'background'));

  return isFocused && isForeground && !isLocked;
}
