import omit from 'lodash/omit';
import { create } from 'zustand';

import { TYPING_TIMEOUT_MS } from '../constants/chats';

const useChatTypingStore = create(() => ({ timersByChatId: {} }));

export function useIsVisitorTyping(chatId) {
  return useChatTypingStore(({ timersByChatId }) => chatId in timersByChatId);
}

export function clearVisitorTyping(chatId) {
  const { timersByChatId } = useChatTypingStore.getState();
  clearTimeout(timersByChatId[chatId]);
  useChatTypingStore.setState({ timersByChatId: omit(timersByChatId, chatId) });
}

export function markVisitorTyping(chatId) {
  const { timersByChatId } = useChatTypingStore.getState();
  clearTimeout(timersByChatId[chatId]);
  const timer = setTimeout(() => clearVisitorTyping(chatId), TYPING_TIMEOUT_MS);
  useChatTypingStore.setState({ timersByChatId: { ...timersByChatId, [chatId]: timer } });
}
