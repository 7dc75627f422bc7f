import { queryOptions, useQuery } from '@tanstack/react-query';

import { listMemberships } from '../api/account';
import { useWorkspaceStore } from '../store/workspaceStore';
import { useUserKey } from './useUserKey';

export function createMembershipsQuery(userKey) {
  return queryOptions({
    queryKey: [...userKey, 'memberships'],
    queryFn: () => listMemberships(),
    meta: { persist: true },
  });
}

export function useMemberships(options) {
  return useQuery({ ...createMembershipsQuery(useUserKey()), ...options });
}

/** `{workspaceId, workspaceName, role}` of the active workspace; undefined until it is known. */
export function useActiveMembership() {
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);
  const { data: memberships } = useMemberships({ refetchOnMount: false });
  return memberships?.find((membership) => membership.workspaceId === workspaceId);
}

export function useIsAdmin() {
  return useActiveMembership()?.role === 'admin';
}
