import { useQuery } from '@tanstack/react-query';

import { listMacros } from '../api/macros';
import { useWorkspaceKey } from './useWorkspaceKey';

export function useMacros(options) {
  return useQuery({
    queryKey: [...useWorkspaceKey(), 'macros'],
    queryFn: listMacros,
    meta: { persist: true },
    ...options,
  });
}
