import { isolateText } from '../utils/bidi';
import { useLayoutDirection } from './useLayoutDirection';

/** Returns a function that joins the non-empty `parts` with " · ". Each part keeps its own order in an RTL layout. */
export function useJoinDetails() {
  const { isRTL } = useLayoutDirection();

  return (parts) =>
    parts
      .filter(Boolean)
      .map((part) => (isRTL ? isolateText(part) : part))
      .join(' · ');
}
