import { listCustomers } from '../api/customers';
import { useCustomerKeys } from './useCustomerKeys';
import { usePagedQuery } from './usePagedQuery';

export function useCustomers(searchQuery) {
  return usePagedQuery({
    queryKey: [...useCustomerKeys().lists, searchQuery],
    fetchPage: (cursor) => listCustomers({ q: searchQuery || undefined, cursor }),
    meta: { persist: searchQuery === '' },
  });
}
