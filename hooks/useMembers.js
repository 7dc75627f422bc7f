import { useQuery } from '@tanstack/react-query';

import { listMembers } from '../api/directory';
import { useWorkspaceKey } from './useWorkspaceKey';

export function useMembers(options) {
  return useQuery({
    queryKey: [...useWorkspaceKey(), 'members'],
    queryFn: listMembers,
    meta: { persist: true },
    ...options,
  });
}
