import { useQuery } from '@tanstack/react-query';

import { listGroups } from '../api/directory';
import { useWorkspaceKey } from './useWorkspaceKey';

export function useGroups(options) {
  return useQuery({
    queryKey: [...useWorkspaceKey(), 'groups'],
    queryFn: listGroups,
    meta: { persist: true },
    ...options,
  });
}
