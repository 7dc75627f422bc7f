import { waitFor } from '@testing-library/react-native';

import { createChat, createQueuedChat, serveChats } from '../test/chatFixtures';
import { renderHookWithProviders } from '../test/render';
import { useChatsBadgeCount } from './useChatsBadgeCount';

test('counts waiting chats and chats with unread messages', async () => {
  serveChats([
    createQueuedChat({ id: 'waiting' }),
    createQueuedChat({ id: 'left', unreadCount: 1, visitor: { isPresent: false } }),
    createChat({ id: 'unread', unreadCount: 5 }),
    createChat({ id: 'read' }),
  ]);

  const { result } = renderHookWithProviders(useChatsBadgeCount);

  await waitFor(() => expect(result.current).toBe(2));
});
