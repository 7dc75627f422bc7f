import { createTicket } from '../api/tickets';
import { useIdempotentRequest } from './useIdempotentRequest';
import { useTicketMutation } from './useTicketMutation';

export function useCreateTicket() {
  return useTicketMutation(useIdempotentRequest(createTicket));
}
