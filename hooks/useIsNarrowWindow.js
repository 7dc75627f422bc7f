import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 360;

/** Reports whether a line holds little text, because the window is narrow or the system font is large. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();

  return width / fontScale < MIN_WIDE_WINDOW_WIDTH;
}
