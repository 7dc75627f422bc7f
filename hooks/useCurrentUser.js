import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getCurrentUser, updateCurrentUser } from '../api/account';
import { useSessionStore } from '../store/sessionStore';
import { useUserKey } from './useUserKey';

export function createCurrentUserQuery(userKey) {
  return queryOptions({
    queryKey: [...userKey, 'profile'],
    queryFn: () => getCurrentUser(),
    meta: { persist: true },
  });
}

/** Makes no request. */
export function useCurrentUserId() {
  return useSessionStore((state) => state.userId);
}

export function useCurrentUser() {
  return useQuery(createCurrentUserQuery(useUserKey()));
}

export function useUpdateCurrentUser() {
  const queryClient = useQueryClient();
  const { queryKey } = createCurrentUserQuery(useUserKey());
  return useMutation({
    mutationFn: updateCurrentUser,
    scope: { id: 'current-user' },
    onSuccess: (user) => queryClient.setQueryData(queryKey, user),
  });
}
