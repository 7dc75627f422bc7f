import { useEffect, useEffectEvent } from 'react';

import { addSocketListener } from '../api/socket';

/** Calls the latest `listener` with the payload of each `eventName` event while mounted. */
export function useSocketEvent(eventName, listener) {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => addSocketListener(eventName, (payload) => handleEvent(payload)), [eventName]);
}
