import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createChatCache, createChatKeys } from '../api/chatCache';
import { useCurrentUserId } from './useCurrentUser';
import { useWorkspaceKey } from './useWorkspaceKey';

export function useChatKeys() {
  const workspaceKey = useWorkspaceKey();
  return useMemo(() => createChatKeys(workspaceKey), [workspaceKey]);
}

export function useChatCache() {
  const queryClient = useQueryClient();
  const keys = useChatKeys();
  const userId = useCurrentUserId();
  return useMemo(() => createChatCache({ queryClient, keys, userId }), [queryClient, keys, userId]);
}
