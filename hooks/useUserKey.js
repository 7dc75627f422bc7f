import { useMemo } from 'react';

import { createUserKey } from '../api/queryKeys';
import { useSessionStore } from '../store/sessionStore';

/** The query key prefix for data that a workspace switch keeps: `[...userKey, 'sessions']`. */
export function useUserKey() {
  const userId = useSessionStore((state) => state.userId);
  return useMemo(() => createUserKey(userId), [userId]);
}
