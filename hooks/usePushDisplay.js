import isMatch from 'lodash/isMatch';
import { useEffect, useEffectEvent } from 'react';

import { emitEvent } from '../api/socket';
import { useServices } from '../context/ServicesProvider';
import { requestScreen } from '../store/screenRequestStore';
import { getNotificationRoute } from '../utils/notifications';
import { useNotificationSummary } from './useNotificationSummary';
import { useSocketEvent } from './useSocketEvent';
import { useInboxBadgeCount } from './useUnreadCounts';

function openNotification(data) {
  requestScreen({ ...getNotificationRoute(data), workspaceId: data.workspaceId });
}

/** Drives what the phone shows outside the app: banners, their taps, and the icon's badge. */
export function usePushDisplay(visibleThread) {
  const { push } = useServices();
  const unreadCount = useInboxBadgeCount();
  const { dataUpdatedAt } = useNotificationSummary();
  const shouldShow = useEffectEvent(({ data }) => !visibleThread || !isMatch(data, visibleThread));

  useEffect(() => push.onReceive((notification) => shouldShow(notification)), [push]);

  useEffect(() => push.onTap(openNotification), [push]);

  useSocketEvent('push:show', async (notification) => {
    await push.presentNotification(notification);
    emitEvent('push:received', { id: notification.id });
  });

  // A gateway push also sets the badge, so it is set again even if the count is unchanged.
  useEffect(() => {
    push.setBadgeCount(unreadCount);
  }, [push, unreadCount, dataUpdatedAt]);
}
