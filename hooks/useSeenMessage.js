import { useEffect, useState } from 'react';

import { useIsScreenVisible } from './useIsScreenVisible';

// A message that appears just as the agent taps Send has not been read.
export const SEEN_DELAY_MS = 1000;

/** Tracks the newest thread entry that has been on screen. The entries that the thread opens with count at once. */
export function useSeenMessage({ latestMessageId, isAtLatest }) {
  const [seenMessageId, setSeenMessageId] = useState(latestMessageId);
  const isLatestVisible = useIsScreenVisible() && isAtLatest;

  if (seenMessageId === undefined && latestMessageId !== undefined) {
    setSeenMessageId(latestMessageId);
  }

  useEffect(() => {
    if (!isLatestVisible || seenMessageId === latestMessageId) {
      return undefined;
    }
    const timer = setTimeout(() => setSeenMessageId(latestMessageId), SEEN_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isLatestVisible, seenMessageId, latestMessageId]);

  return {
    seenMessageId,
    isLatestSeen:
      isLatestVisible && seenMessageId !== undefined && seenMessageId === latestMessageId,
    markMessageSeen: setSeenMessageId,
  };
}
