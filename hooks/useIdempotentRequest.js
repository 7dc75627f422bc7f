import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/**
 * Adds an `idempotencyKey` to the fields of `sendRequest`. A retry repeats the key, so it creates no second
 * resource. The key changes only after the server reports that it already used it for other content.
 */
export function useIdempotentRequest(sendRequest) {
  const [idempotencyKey, setIdempotencyKey] = useState(() => randomUUID());

  return async (fields) => {
    try {
      return await sendRequest({ ...fields, idempotencyKey });
    } catch (error) {
      if (error.code === 'idempotency_key_reused') {
        setIdempotencyKey(randomUUID());
      }
      throw error;
    }
  };
}
