import { useIsFocused } from '@react-navigation/native';

import { useIsAppVisible } from './useIsAppVisible';

/** Whether the calling screen is in front, with the app in the foreground and unlocked. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const isAppVisible = useIsAppVisible();

  return isFocused && isAppVisible;
}
