import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createCustomer, updateCustomer } from '../api/customers';
import { useCustomerKeys } from './useCustomerKeys';
import { useTicketKeys } from './useTicketKeys';

/** Updates the customer `customerId`, or creates a customer without one. */
export function useSaveCustomer(customerId) {
  const queryClient = useQueryClient();
  const customerKeys = useCustomerKeys();
  const ticketKeys = useTicketKeys();

  return useMutation({
    mutationFn: (fields) =>
      customerId ? updateCustomer(customerId, fields) : createCustomer(fields),
    onSuccess(customer) {
      queryClient.setQueryData([...customerKeys.details, customer.id], customer);
      queryClient.invalidateQueries({ queryKey: customerKeys.lists });
      if (customerId) {
        // Each ticket embeds its requester.
        queryClient.invalidateQueries({ queryKey: ticketKeys.all });
      }
    },
  });
}
