import { useQueryClient } from '@tanstack/react-query';

import { useSocketEvent } from './useSocketEvent';
import { useWorkspaceKey } from './useWorkspaceKey';

/** Refetches the workspace's data after the removal of a member or group, which can change any ticket. */
export function useWorkspaceRefetch() {
  const queryClient = useQueryClient();
  const queryKey = useWorkspaceKey();

  useSocketEvent('workspace:changed', () => queryClient.invalidateQueries({ queryKey }));
}
