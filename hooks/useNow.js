import { useEffect, useState } from 'react';

import { useAppStateChange } from './useAppStateChange';

/** The current timestamp, updated every `intervalMs` and on each return to the foreground. */
export function useNow(intervalMs = 60_000) {
  const [now, setNow] = useState(() => Date.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  useAppStateChange(() => setNow(Date.now()));

  return now;
}
