import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';

import { isActiveWithAgent } from '../utils/chats';
import { getListItems, mapListItems } from '../utils/pages';
import { applyOverResponses } from './inFlightQueries';

export function createChatKeys(workspaceKey) {
  return {
    list: [...workspaceKey, 'chats'],
    details: [...workspaceKey, 'chat'],
    messages: [...workspaceKey, 'chat-messages'],
    visitors: [...workspaceKey, 'visitors'],
    routing: [...workspaceKey, 'chat-routing'],
  };
}

function selectNewerChat(cachedChat, chat) {
  return cachedChat?.version > chat.version ? cachedChat : chat;
}

// Visitors are listed by arrival, so a newcomer belongs at the end of the last page.
function mergeVisitors(data, visitors) {
  const visitorsById = keyBy(visitors, 'id');
  const listedVisitorsById = keyBy(getListItems(data), 'id');
  const arrivals = visitors.filter(({ id, isPresent }) => isPresent && !listedVisitorsById[id]);
  const { pages } = mapListItems(data, (listedVisitor) => {
    const visitor = visitorsById[listedVisitor.id] ?? listedVisitor;
    return visitor.isPresent ? visitor : [];
  });
  return {
    ...data,
    pages: pages.map((page) =>
      page.nextCursor ? page : { ...page, items: [...page.items, ...arrivals] },
    ),
  };
}

/** Applies responses and socket events to the cached chat queries, without refetching them. */
export function createChatCache({ queryClient, keys, userId }) {
  function updateQuery(queryKey, updateData) {
    applyOverResponses(queryClient, { queryKey }, () =>
      queryClient.setQueryData(queryKey, (data) => data && updateData(data)),
    );
  }

  return {
    applyChat(chat) {
      updateQuery([...keys.details, chat.id], (cachedChat) => selectNewerChat(cachedChat, chat));
      updateQuery(keys.list, (list) => {
        const cachedChat = list.items.find(({ id }) => id === chat.id);
        const items = unionBy([selectNewerChat(cachedChat, chat)], list.items, 'id').filter(
          (item) => item.status === 'queued' || isActiveWithAgent(item, userId),
        );
        return { ...list, items: sortBy(items, ({ startedAt }) => Date.parse(startedAt)) };
      });
    },

    applyMessage(message) {
      updateQuery([...keys.messages, message.chatId], (messages) =>
        sortBy(unionBy(messages, [message], 'id'), 'sequence'),
      );
    },

    applyAvailability(availability) {
      updateQuery(keys.list, (list) => ({ ...list, availability }));
    },

    applyVisitorUpdate({ visitors, visitorCount }) {
      updateQuery(keys.list, (list) => ({ ...list, visitorCount }));
      updateQuery(keys.visitors, (data) => mergeVisitors(data, visitors));
    },

    refetchVisitors: () =>
      queryClient.invalidateQueries({ queryKey: keys.visitors }, { cancelRefetch: false }),
  };
}
