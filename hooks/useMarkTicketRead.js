import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markThreadRead } from '../api/messages';
import { useIsOffline } from './useIsOffline';
import { useTicketCache } from './useTicketCache';

/** Clears the unread state of `ticket` once its latest message is seen. */
export function useMarkTicketRead(ticket, isLatestSeen) {
  const { markTicketRead } = useTicketCache();
  const isOffline = useIsOffline();
  const { mutate } = useMutation({
    mutationFn: () => markThreadRead(ticket.id),
    onSuccess: () => markTicketRead(ticket.id),
  });
  const shouldMark = ticket.isUnread && isLatestSeen && !isOffline;

  useEffect(() => {
    if (shouldMark) {
      mutate();
    }
  }, [shouldMark, mutate]);
}
