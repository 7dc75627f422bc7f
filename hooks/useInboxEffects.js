import debounce from 'lodash/debounce';
import { useEffect, useMemo } from 'react';

import { useCurrentUserId } from './useCurrentUser';
import { useSocketEvent } from './useSocketEvent';
import { useTicketCache } from './useTicketCache';

const REFETCH_DEBOUNCE_MS = 1000;
const REFETCH_MAX_WAIT_MS = 10_000;

/** Applies each ticket event at once, and refetches the lists at the start and end of a burst. */
export function useInboxEffects() {
  const userId = useCurrentUserId();
  const { applyTicket, markTicketRead, setCounts, refetchLists } = useTicketCache();
  const scheduleRefetch = useMemo(
    () =>
      debounce(refetchLists, REFETCH_DEBOUNCE_MS, { leading: true, maxWait: REFETCH_MAX_WAIT_MS }),
    [refetchLists],
  );

  useEffect(() => scheduleRefetch.cancel, [scheduleRefetch]);

  useSocketEvent('ticket:updated', (ticket) => {
    applyTicket({ ...ticket, isUnread: ticket.isUnread && !ticket.readerIds.includes(userId) });
    scheduleRefetch();
  });
  useSocketEvent('ticket:read', ({ ticketId }) => markTicketRead(ticketId));
  useSocketEvent('ticket:counts', ({ byAssignee, unassigned, all }) =>
    setCounts({ mine: byAssignee[userId] ?? 0, unassigned, all }),
  );
}
