import { useMemo } from 'react';

import { useWorkspaceKey } from './useWorkspaceKey';

/** Query keys for tickets. A list's key is `lists` plus `{filter, searchQuery}` or `{customerId}`. */
export function useTicketKeys() {
  const workspaceKey = useWorkspaceKey();

  return useMemo(() => {
    const all = [...workspaceKey, 'tickets'];
    return {
      all,
      lists: [...all, 'list'],
      details: [...all, 'detail'],
      counts: [...all, 'counts'],
    };
  }, [workspaceKey]);
}
