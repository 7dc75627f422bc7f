import { useServices } from '../context/ServicesProvider';

/**
 * The direction is constant while the app runs: changing it reloads the app.
 *
 * @returns {{direction: 'ltr' | 'rtl', isRTL: boolean}}
 */
export function useLayoutDirection() {
  const direction = useServices().layoutDirection.getDirection();
  return { direction, isRTL: direction === 'rtl' };
}
