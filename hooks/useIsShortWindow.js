import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** Reports whether decoration must shrink to leave room for content. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_TALL_WINDOW_HEIGHT;
}
