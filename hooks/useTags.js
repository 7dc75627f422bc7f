import { useQuery } from '@tanstack/react-query';

import { listTags } from '../api/directory';
import { useWorkspaceKey } from './useWorkspaceKey';

export function useTags(options) {
  return useQuery({ queryKey: [...useWorkspaceKey(), 'tags'], queryFn: listTags, ...options });
}
