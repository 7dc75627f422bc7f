import { getTicket } from '../api/tickets';
import { useDetailQuery } from './useDetailQuery';
import { useTicketKeys } from './useTicketKeys';

export function useTicket(ticketId) {
  const keys = useTicketKeys();

  return useDetailQuery({
    id: ticketId,
    detailsKey: keys.details,
    listsKey: keys.lists,
    fetchDetail: getTicket,
  });
}
