import { useMemo } from 'react';

import { createWorkspaceKey } from '../api/queryKeys';
import { useSessionStore } from '../store/sessionStore';
import { useWorkspaceStore } from '../store/workspaceStore';

/** The query key prefix for data of the active workspace: `[...workspaceKey, 'tickets']`. */
export function useWorkspaceKey() {
  const userId = useSessionStore((state) => state.userId);
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);
  return useMemo(() => createWorkspaceKey(userId, workspaceId), [userId, workspaceId]);
}
