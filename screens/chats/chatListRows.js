import orderBy from 'lodash/orderBy';

import { isWaiting } from '../../utils/chats';

// A long queue must not push the agent's own chats off the screen.
const COLLAPSED_WAITING_COUNT = 2;

function createSection(section, chats) {
  const rows = chats.map((chat) => ({ id: chat.id, type: section, chat }));
  return rows.length > 0 ? [{ id: section, type: 'label', section }, ...rows] : [];
}

function getActivityTime({ lastMessage, startedAt }) {
  return Date.parse(lastMessage?.createdAt ?? startedAt);
}

/** Groups `chats`, which are oldest first, under their section labels. */
export function createChatListRows(chats, isQueueExpanded) {
  const waitingChats = chats.filter(isWaiting);
  const recentChats = orderBy(chats, getActivityTime, 'desc');
  const activeChats = recentChats.filter((chat) => chat.status === 'active');
  const missedChats = recentChats.filter((chat) => chat.status === 'queued' && !isWaiting(chat));
  const isCollapsed =
    !isQueueExpanded && activeChats.length > 0 && waitingChats.length > COLLAPSED_WAITING_COUNT;

  return [
    ...createSection(
      'waiting',
      isCollapsed ? waitingChats.slice(0, COLLAPSED_WAITING_COUNT) : waitingChats,
    ),
    ...(isCollapsed
      ? [{ id: 'expander', type: 'expander', waitingCount: waitingChats.length }]
      : []),
    ...createSection('active', activeChats),
    ...createSection('missed', missedChats),
  ];
}
