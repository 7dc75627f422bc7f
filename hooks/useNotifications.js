import { useMutation, useQueryClient } from '@tanstack/react-query';
import matches from 'lodash/matches';

import {
  listNotifications,
  markAllNotificationsRead,
  markThreadNotificationsRead,
} from '../api/notifications';
import { useServices } from '../context/ServicesProvider';
import { mapListItems } from '../utils/pages';
import { useNotificationKeys } from './useNotificationKeys';
import { usePagedQuery } from './usePagedQuery';
import { useSetUnreadCount } from './useUnreadCounts';

export function useNotifications() {
  const { listKey } = useNotificationKeys();
  return usePagedQuery({
    queryKey: listKey,
    fetchPage: listNotifications,
    // The list must agree with the badge whenever it opens.
    staleTime: 0,
    meta: { persist: true },
  });
}

export function useMarkAllRead() {
  return useReadMutation(markAllNotificationsRead);
}

/** The mutation takes `{ticketId}`, `{chatId}` or `{customerId}`. */
export function useMarkThreadRead() {
  return useReadMutation(markThreadNotificationsRead);
}

function useReadMutation(mutationFn) {
  const queryClient = useQueryClient();
  const { push } = useServices();
  const { listKey } = useNotificationKeys();
  const setUnreadCount = useSetUnreadCount();

  return useMutation({
    mutationFn,
    onSuccess(count, thread) {
      const wasRead = matches({ ...thread, workspaceId: count.workspaceId });
      const updateItem = (item) => (wasRead(item) ? { ...item, isRead: true } : item);
      setUnreadCount(count);
      queryClient.setQueryData(listKey, (data) => data && mapListItems(data, updateItem));
      push.dismissNotifications(wasRead);
    },
  });
}
