import { act } from '@testing-library/react-native';

import { useChatEffects } from '../hooks/useChatEffects';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { USER } from './account';
import { fakeApi } from './fakeApi';
import { fakeSocket } from './fakeSocket';
import { renderScreen } from './render';

export function createVisitor(fields) {
  return {
    id: 'visitor-1',
    name: '',
    email: '',
    country: 'ES',
    pageUrl: 'https://shop.example/pricing',
    arrivedAt: new Date().toISOString(),
    isPresent: true,
    ...fields,
  };
}

/** An active chat of the signed-in agent. */
export function createChat({ visitor, ...fields } = {}) {
  const now = new Date().toISOString();
  return {
    id: 'chat-1',
    status: 'active',
    agentId: USER.id,
    agentName: USER.displayName,
    visitorId: 'visitor-1',
    visitor: createVisitor(visitor),
    startedAt: now,
    unreadCount: 0,
    lastMessage: { sender: 'visitor', excerpt: 'Do you ship to Spain?', createdAt: now },
    version: 1,
    ...fields,
  };
}

export function createQueuedChat(fields) {
  return createChat({ status: 'queued', agentId: undefined, agentName: undefined, ...fields });
}

export function createChatMessage(sequence, body, fields) {
  return {
    id: `message-${sequence}`,
    chatId: 'chat-1',
    sequence,
    sender: 'visitor',
    authorName: '',
    body,
    idempotencyKey: `key-${sequence}`,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function createChatList(items, fields) {
  return {
    items,
    nextCursor: null,
    availability: { online: true, capacityCap: 4 },
    visitorCount: 0,
    ...fields,
  };
}

export function serveChats(items, fields) {
  fakeApi.on('GET /chats', createChatList(items, fields));
}

/** Renders a screen together with the effects that apply chat events. */
export function renderWithChatEffects(ScreenComponent, options) {
  function ScreenWithEffects(props) {
    useChatEffects();
    useSocketConnection();
    return <ScreenComponent {...props} />;
  }
  renderScreen(ScreenWithEffects, options);
  act(() => fakeSocket.acceptConnection());
}
