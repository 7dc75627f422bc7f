import { useMutation } from '@tanstack/react-query';

import { useTicketCache } from './useTicketCache';

/** A mutation whose `mutationFn` resolves with a ticket, which is then written to the cache. */
export function useTicketMutation(mutationFn) {
  const { applyTicket, refetchLists } = useTicketCache();

  return useMutation({
    mutationFn,
    onSuccess(ticket) {
      applyTicket(ticket);
      refetchLists();
    },
  });
}
