import { useQueryClient } from '@tanstack/react-query';

import { useWorkspaceStore } from '../store/workspaceStore';
import { useNotificationKeys } from './useNotificationKeys';
import { useNotificationSummary } from './useNotificationSummary';

/** Unread notification counts, keyed by workspace id. */
export function useUnreadCounts() {
  return useNotificationSummary().data?.unreadCounts ?? {};
}

/** The number of unread notifications in the active workspace. */
export function useInboxBadgeCount() {
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);
  return useUnreadCounts()[workspaceId] ?? 0;
}

export function useSetUnreadCount() {
  const queryClient = useQueryClient();
  const { summaryKey } = useNotificationKeys();

  return ({ workspaceId, unreadCount }) =>
    queryClient.setQueryData(
      summaryKey,
      (summary) =>
        summary && {
          ...summary,
          unreadCounts: { ...summary.unreadCounts, [workspaceId]: unreadCount },
        },
    );
}
