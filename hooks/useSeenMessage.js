import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAppLockStore } from '../store/appLockStore';
import { useAppStateChange } from './useAppStateChange';
import { useCurrentUserId } from './useCurrentUser';

// A message that appears just as the agent taps Send has not been read.
export const SEEN_DELAY_MS = 1000;

/** Tracks the newest thread entry that has been on screen. The entries that the thread opens with count at once. */
export function useSeenMessage({ latestMessageId, isAtLatest }) {
  const isFocused = useIsFocused();
  const userId = useCurrentUserId();
  const isLocked = useAppLockStore((state) => state.isLocked && state.enabledUserId === userId);
  const [isForeground, setIsForeground] = useState(true);
  const [seenMessageId, setSeenMessageId] = useState(latestMessageId);
  const isLatestVisible = isAtLatest && isFocused && isForeground && !isLocked;

  useAppStateChange((appState) => setIsForeground(appState !== 'background'));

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
