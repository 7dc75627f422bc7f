import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { listTickets } from '../api/tickets';
import { usePagedQuery } from './usePagedQuery';
import { useTicketCache } from './useTicketCache';
import { useTicketKeys } from './useTicketKeys';

/**
 * While `isOrderFrozen`, live updates change rows and counts but do not insert or reorder rows. The list catches up
 * when it is unfrozen.
 */
export function useInboxTickets({ filter, searchQuery, isOrderFrozen }) {
  const queryClient = useQueryClient();
  const keys = useTicketKeys();
  const { setCounts } = useTicketCache();
  const queryKey = [...keys.lists, { filter, searchQuery }];

  async function fetchPage(cursor) {
    const page = await listTickets({ filter, q: searchQuery || undefined, cursor });
    if (page.counts) {
      setCounts(page.counts);
    }
    return page;
  }

  const { query, reloadFromTop } = usePagedQuery({
    queryKey,
    fetchPage,
    meta: { persist: searchQuery === '', isOrderFrozen },
  });

  // Each first page and each `ticket:counts` event writes this query.
  const { data: counts } = useQuery({
    queryKey: keys.counts,
    queryFn: skipToken,
    meta: { persist: true },
  });

  const reloadIfInvalidated = useEffectEvent(() => {
    const { isInvalidated, fetchStatus } = queryClient.getQueryState(queryKey);
    if (isInvalidated && fetchStatus === 'idle') {
      reloadFromTop();
    }
  });

  useEffect(() => {
    if (!isOrderFrozen) {
      reloadIfInvalidated();
    }
  }, [isOrderFrozen]);

  return { query, reloadFromTop, counts };
}
