/** Returns the messages of the visitor's latest chat, in order. */
export function listChatMessages({ messagesById, visitorState }) {
  return Object.values(messagesById)
    .filter((message) => message.chatId === visitorState?.chat?.id)
    .sort((first, second) => first.sequence - second.sequence);
}

export function listUnreadMessages(state) {
  const messages = listChatMessages(state);
  const readIndex = messages.findLastIndex(
    (message) => message.id === state.readMessageId || message.sender === 'visitor',
  );
  return messages.slice(readIndex + 1);
}

/** Returns the state changes that store `messages` and remove them from the outbox. */
export function mergeMessages(state, messages) {
  return {
    messagesById: {
      ...state.messagesById,
      ...Object.fromEntries(messages.map((message) => [message.id, message])),
    },
    outbox: state.outbox.filter(
      (pending) => !messages.some((message) => message.idempotencyKey === pending.idempotencyKey),
    ),
  };
}

/** Events and acknowledgements can overtake each other. */
export function selectNewerState(current, received) {
  const isStale =
    current?.chat &&
    (!received.chat ||
      (received.chat.id === current.chat.id && received.chat.version < current.chat.version));
  return isStale ? current : received;
}

export function isTeamAvailable({ closure, hasOnlineAgent }) {
  return !closure && hasOnlineAgent;
}
