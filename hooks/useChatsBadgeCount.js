import { isWaiting } from '../utils/chats';
import { useChats } from './useChats';

// No event announces that the workspace has opened or closed.
const REFETCH_INTERVAL_MS = 60_000;

function countChatsNeedingAttention({ items }) {
  return items.filter(
    (chat) => isWaiting(chat) || (chat.status === 'active' && chat.unreadCount > 0),
  ).length;
}

export function useChatsBadgeCount() {
  return (
    useChats({ select: countChatsNeedingAttention, refetchInterval: REFETCH_INTERVAL_MS }).data ?? 0
  );
}
