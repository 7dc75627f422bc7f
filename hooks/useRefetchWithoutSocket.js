import { useQueryClient } from '@tanstack/react-query';

import { useSocketStore } from '../store/socketStore';
import { useWorkspaceKey } from './useWorkspaceKey';

/** Events bring the side effects of a write. The returned function fetches them while the socket is down. */
export function useRefetchWithoutSocket() {
  const queryClient = useQueryClient();
  const workspaceKey = useWorkspaceKey();

  return () => {
    if (useSocketStore.getState().status !== 'connected') {
      queryClient.invalidateQueries({ queryKey: workspaceKey });
    }
  };
}
