import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { getCurrentUser, listMemberships } from '../api/account';
import { createUserKey } from '../api/queryKeys';
import { setSession } from '../store/sessionStore';
import { selectWorkspace } from '../store/workspaceStore';
import { createCurrentUserQuery } from './useCurrentUser';
import { createMembershipsQuery } from './useMemberships';

/**
 * Returns `startSession(token)`, which loads the account and then leaves Sign in: for the inbox
 * if the user has one workspace, else for the workspace picker. It rejects with an ApiError.
 */
export function useStartSession() {
  const queryClient = useQueryClient();

  return useCallback(
    async (token) => {
      const requestConfig = { headers: { Authorization: `Bearer ${token}` } };
      const [user, memberships] = await Promise.all([
        getCurrentUser(requestConfig),
        listMemberships(requestConfig),
      ]);
      const userKey = createUserKey(user.id);
      // Unlike setQueryData, prefetchQuery applies `meta`, so both results are persisted.
      await Promise.all([
        queryClient.prefetchQuery({ ...createCurrentUserQuery(userKey), queryFn: () => user }),
        queryClient.prefetchQuery({
          ...createMembershipsQuery(userKey),
          queryFn: () => memberships,
        }),
      ]);
      selectWorkspace(memberships.length === 1 ? memberships[0].workspaceId : null);
      setSession({ token, userId: user.id });
    },
    [queryClient],
  );
}
