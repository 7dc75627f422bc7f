import { useEffect } from 'react';

import { markWorkspaceAccessLost, useWorkspaceStore } from '../store/workspaceStore';
import { useMemberships } from './useMemberships';
import { useSocketStatus } from './useSocketStatus';

const POLL_INTERVAL_MS = 30_000;

/**
 * The server closes the socket when it ends a session or a membership. The memberships request
 * tells which: it fails with 401, which ends the session, or it lacks the active workspace.
 */
export function useAccessCheck() {
  const socketStatus = useSocketStatus();
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);
  const { data, isFetching, isSuccess, refetch } = useMemberships({
    refetchInterval: socketStatus === 'connected' ? false : POLL_INTERVAL_MS,
  });
  const isAccessLost =
    workspaceId !== null &&
    isSuccess &&
    !isFetching &&
    !data.some((membership) => membership.workspaceId === workspaceId);

  useEffect(() => {
    if (socketStatus === 'reconnecting') {
      refetch();
    }
  }, [socketStatus, refetch]);

  useEffect(() => {
    if (isAccessLost) {
      markWorkspaceAccessLost();
    }
  }, [isAccessLost]);
}
