import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1000;

function createCountdown(seconds) {
  const now = Date.now();
  return { now, endsAt: now + seconds * 1000 };
}

/** Compares timestamps, so it stays correct although timers stop in the background. */
export function useCountdown(initialSeconds = 0) {
  const [{ now, endsAt }, setCountdown] = useState(() => createCountdown(initialSeconds));
  const isRunning = endsAt > now;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setCountdown({ now: Date.now(), endsAt }), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endsAt, isRunning]);

  return {
    isRunning,
    remainingMs: Math.max(endsAt - now, 0),
    start: (seconds) => setCountdown(createCountdown(seconds)),
  };
}
