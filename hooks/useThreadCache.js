import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createThreadCache } from '../api/threadCache';
import { useWorkspaceKey } from './useWorkspaceKey';

export function useThreadCache() {
  const queryClient = useQueryClient();
  const workspaceKey = useWorkspaceKey();

  return useMemo(() => createThreadCache(queryClient, workspaceKey), [queryClient, workspaceKey]);
}
