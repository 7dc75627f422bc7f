import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

import { useIsAppLocked } from './useAppLock';

function useBackListener(listener) {
  const handleBackPress = useEffectEvent(listener);

  // Subscribes once: Android calls the newest listener first, which must be the top layer's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}

/** Calls `listener` for Android's back action while the app is unlocked. It returns true to consume the action. */
export function useBackButton(listener) {
  const isLocked = useIsAppLocked();
  useBackListener(() => !isLocked && listener());
}

/**
 * Makes Android's back action leave a locked app. The caller must be a parent of
 * NavigationContainer, so that its listener is newer than the one that closes screens.
 */
export function useLockedBackButton() {
  const isLocked = useIsAppLocked();
  useBackListener(() => {
    if (isLocked) {
      BackHandler.exitApp();
    }
    return isLocked;
  });
}
