import { listCustomerTickets } from '../api/customers';
import { usePagedQuery } from './usePagedQuery';
import { useTicketKeys } from './useTicketKeys';

export function useCustomerTickets(customerId) {
  return usePagedQuery({
    queryKey: [...useTicketKeys().lists, { customerId }],
    fetchPage: (cursor) => listCustomerTickets(customerId, cursor),
    meta: { persist: true },
  });
}
