import { useQuery } from '@tanstack/react-query';

import { getChat, listChats, listVisitors } from '../api/chats';
import { useChatKeys } from './useChatCache';
import { useDetailQuery } from './useDetailQuery';
import { usePagedQuery } from './usePagedQuery';

/** The agent's active chats, the queue, their availability and the visitor count. */
export function useChats(options) {
  return useQuery({
    queryKey: useChatKeys().list,
    queryFn: listChats,
    meta: { persist: true },
    ...options,
  });
}

export function useChat(chatId) {
  const keys = useChatKeys();
  return useDetailQuery({
    id: chatId,
    detailsKey: keys.details,
    listsKey: keys.list,
    fetchDetail: getChat,
  });
}

export function useVisitors() {
  return usePagedQuery({
    queryKey: useChatKeys().visitors,
    fetchPage: listVisitors,
    refetchOnMount: 'always',
  });
}
