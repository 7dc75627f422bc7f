import { DRAFT_CLEARING_END_REASONS } from './draftStore';
import { createPersistedStore } from './persistedStore';
import { addSessionEndListener } from './sessionStore';

/**
 * @typedef {object} OutboxMessage A chat message that the server has not confirmed.
 * @property {string} idempotencyKey
 * @property {string} userId
 * @property {string} workspaceId
 * @property {string} chatId
 * @property {string} body
 * @property {string} createdAt
 * @property {'sending' | 'failed'} status
 * @property {boolean} [isAwaitingConnection] Whether the next reconnect sends it again.
 */

export const useChatOutboxStore = createPersistedStore(
  'chat-outbox',
  () => ({
    /** @type {OutboxMessage[]} */
    messages: [],
  }),
  {
    // After a restart, only the agent's Retry sends a message.
    partialize: ({ messages }) => ({
      messages: messages.map((message) => ({
        ...message,
        status: 'failed',
        isAwaitingConnection: false,
      })),
    }),
  },
);

export function addOutboxMessage(message) {
  useChatOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function updateOutboxMessage(idempotencyKey, changes) {
  useChatOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.idempotencyKey === idempotencyKey ? { ...message, ...changes } : message,
    ),
  }));
}

function removeMatchingMessages(shouldRemove) {
  const { messages } = useChatOutboxStore.getState();
  if (messages.some(shouldRemove)) {
    useChatOutboxStore.setState({ messages: messages.filter((message) => !shouldRemove(message)) });
  }
}

export function removeOutboxMessage({ idempotencyKey }) {
  removeMatchingMessages((message) => message.idempotencyKey === idempotencyKey);
}

// Like drafts, unsent messages outlast an expired session.
addSessionEndListener(({ reason, userId }) => {
  if (DRAFT_CLEARING_END_REASONS.includes(reason)) {
    removeMatchingMessages((message) => message.userId === userId);
  }
});
