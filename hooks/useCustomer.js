import { getCustomer } from '../api/customers';
import { useCustomerKeys } from './useCustomerKeys';
import { useDetailQuery } from './useDetailQuery';

export function useCustomer(customerId) {
  const keys = useCustomerKeys();

  return useDetailQuery({
    id: customerId,
    detailsKey: keys.details,
    listsKey: keys.lists,
    fetchDetail: getCustomer,
  });
}
