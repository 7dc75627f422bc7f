import { useEffect, useRef } from 'react';

import { useMarkThreadRead } from './useNotifications';
import { useSocketStatus } from './useSocketStatus';
import { useInboxBadgeCount } from './useUnreadCounts';

/** Reads a thread's notifications when it becomes visible, and those that arrive while it is. */
export function useReadThreadNotifications(visibleThread) {
  const thread = useSocketStatus() === 'connected' ? visibleThread : null;
  const unreadCount = useInboxBadgeCount();
  const { mutate: markRead } = useMarkThreadRead();
  const previousRef = useRef({});

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { thread, unreadCount };
    const checkedCount = previous.thread === thread ? previous.unreadCount : 0;
    if (thread && unreadCount > checkedCount) {
      markRead(thread);
    }
  }, [thread, unreadCount, markRead]);
}
