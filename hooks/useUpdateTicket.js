import { updateTicket } from '../api/tickets';
import { useTicketMutation } from './useTicketMutation';

export function useUpdateTicket(ticketId) {
  return useTicketMutation((changes) => updateTicket(ticketId, changes));
}
