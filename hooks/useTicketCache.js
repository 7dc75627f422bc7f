import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createTicketCache } from '../api/ticketCache';
import { useCurrentUserId } from './useCurrentUser';
import { useTicketKeys } from './useTicketKeys';

export function useTicketCache() {
  const queryClient = useQueryClient();
  const keys = useTicketKeys();
  const userId = useCurrentUserId();

  return useMemo(
    () => createTicketCache({ queryClient, keys, userId }),
    [queryClient, keys, userId],
  );
}
