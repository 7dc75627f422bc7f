import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Calls the latest `listener` for Android's back action. It returns true to consume the action. */
export function useBackButton(listener) {
  const handleBackPress = useEffectEvent(listener);

  // Subscribes once: Android calls the newest listener first, which must be the top layer's.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
