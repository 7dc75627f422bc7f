import throttle from 'lodash/throttle';
import { useEffect, useMemo } from 'react';

import { removeOutboxMessage } from '../store/chatOutboxStore';
import { clearVisitorTyping, markVisitorTyping } from '../store/chatTypingStore';
import { useChatCache } from './useChatCache';
import { useChatOutbox } from './useChatOutbox';
import { useSocketEvent } from './useSocketEvent';

const VISITOR_REFETCH_INTERVAL_MS = 5000;

export function useChatEffects() {
  const cache = useChatCache();
  const { resendInterruptedMessages } = useChatOutbox();
  const scheduleVisitorRefetch = useMemo(
    () => throttle(cache.refetchVisitors, VISITOR_REFETCH_INTERVAL_MS),
    [cache],
  );

  useEffect(() => scheduleVisitorRefetch.cancel, [scheduleVisitorRefetch]);

  useSocketEvent('chat:new', cache.applyChat);
  useSocketEvent('chat:updated', cache.applyChat);
  useSocketEvent('chat:typing', ({ chatId }) => markVisitorTyping(chatId));
  useSocketEvent('chat:message', (message) => {
    cache.applyMessage(message);
    if (message.sender === 'visitor') {
      clearVisitorTyping(message.chatId);
    } else {
      removeOutboxMessage(message);
    }
  });
  useSocketEvent('availability:updated', cache.applyAvailability);
  useSocketEvent('visitor:update', (update) => {
    cache.applyVisitorUpdate(update);
    if (update.isTruncated) {
      scheduleVisitorRefetch();
    }
  });
  useSocketEvent('connect', resendInterruptedMessages);
}
