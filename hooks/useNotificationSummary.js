import { useQuery } from '@tanstack/react-query';

import { getNotificationSummary } from '../api/notifications';
import { useNotificationKeys } from './useNotificationKeys';

export function useNotificationSummary() {
  const { summaryKey } = useNotificationKeys();
  return useQuery({
    queryKey: summaryKey,
    queryFn: getNotificationSummary,
    meta: { persist: true },
  });
}
