import { useQuery } from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';
import { useEffect, useMemo } from 'react';

import { listChatMessages } from '../api/chats';
import { removeOutboxMessage, useChatOutboxStore } from '../store/chatOutboxStore';
import { useChatKeys } from './useChatCache';
import { useCurrentUserId } from './useCurrentUser';

/** `messages` holds the unconfirmed messages and then the stored ones, newest first. */
export function useChatMessages(chatId) {
  const userId = useCurrentUserId();
  const outboxMessages = useChatOutboxStore((state) => state.messages);
  const query = useQuery({
    queryKey: [...useChatKeys().messages, chatId],
    queryFn: () => listChatMessages(chatId),
    refetchOnMount: 'always',
    meta: { persist: true },
  });
  const storedMessages = query.data;

  // A message can be stored although its acknowledgement was lost.
  useEffect(() => storedMessages?.forEach(removeOutboxMessage), [storedMessages]);

  const messages = useMemo(() => {
    const unconfirmedMessages = outboxMessages
      .filter((message) => message.chatId === chatId && message.userId === userId)
      .map((message) => ({
        ...message,
        id: message.idempotencyKey,
        sender: 'agent',
        authorId: userId,
      }));
    return unionBy(storedMessages, unconfirmedMessages, 'idempotencyKey').reverse();
  }, [storedMessages, outboxMessages, chatId, userId]);

  return { query, messages };
}
