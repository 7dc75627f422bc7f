import { useEffect, useEffectEvent, useMemo } from 'react';

import { listMessages } from '../api/messages';
import { getListItems } from '../utils/pages';
import { usePagedQuery } from './usePagedQuery';
import { useSettleDraft } from './useSettleDraft';
import { useThreadCache } from './useThreadCache';

/** The paged thread of a ticket. `messages` is newest first. */
export function useMessages(ticketId) {
  const threadCache = useThreadCache();
  const settleDraft = useEffectEvent(useSettleDraft());
  const { query } = usePagedQuery({
    queryKey: threadCache.getQueryKey(ticketId),
    fetchPage: (cursor) => listMessages(ticketId, cursor),
    refetchOnMount: 'always',
    meta: { persist: true },
  });
  const messages = useMemo(() => getListItems(query.data ?? []), [query.data]);

  useEffect(() => messages.forEach((message) => settleDraft(message)), [messages]);
  useEffect(() => () => threadCache.dropOlderPages(ticketId), [threadCache, ticketId]);

  return { query, messages };
}
