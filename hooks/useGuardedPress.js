import { useRef } from 'react';

/** Returns a press handler that ignores taps while `isLoading` is true or the promise from `onPress` is pending. */
export function useGuardedPress(onPress, isLoading) {
  const isPendingRef = useRef(false);

  return () => {
    if (isLoading || isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result?.finally) {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  };
}
