import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createTicket } from '../api/tickets';
import { useTicketMutation } from './useTicketMutation';

/**
 * A retry repeats the idempotency key, so it creates no second ticket. The key changes only after the server reports
 * that it already created a ticket with other content.
 */
export function useCreateTicket() {
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());

  return useTicketMutation(async (fields) => {
    try {
      return await createTicket({ ...fields, idempotencyKey });
    } catch (error) {
      if (error.code === 'idempotency_key_reused') {
        setIdempotencyKey(randomUUID());
      }
      throw error;
    }
  });
}
