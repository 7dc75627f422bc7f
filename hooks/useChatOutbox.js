import { randomUUID } from 'expo-crypto';

import { sendChatMessage } from '../api/chats';
import { getErrorMessage } from '../i18n/errorMessage';
import {
  addOutboxMessage,
  removeOutboxMessage,
  updateOutboxMessage,
  useChatOutboxStore,
} from '../store/chatOutboxStore';
import { useWorkspaceStore } from '../store/workspaceStore';
import { showErrorToast } from '../utils/toast';
import { useChatCache } from './useChatCache';
import { useCurrentUserId } from './useCurrentUser';

const CONNECTION_ERROR_CODES = ['socket_disconnected', 'timeout'];

/** Sends chat messages. Each keeps its idempotency key, so no retry stores it twice. */
export function useChatOutbox() {
  const { applyMessage } = useChatCache();
  const userId = useCurrentUserId();
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);

  function storeUnsentMessage(chatId, body) {
    const message = {
      idempotencyKey: randomUUID(),
      userId,
      workspaceId,
      chatId,
      body,
      createdAt: new Date().toISOString(),
      status: 'failed',
    };
    addOutboxMessage(message);
    return message;
  }

  async function deliverMessage(message) {
    updateOutboxMessage(message.idempotencyKey, { status: 'sending', isAwaitingConnection: false });
    try {
      applyMessage(await sendChatMessage(message));
      removeOutboxMessage(message);
    } catch (error) {
      const isAwaitingConnection = CONNECTION_ERROR_CODES.includes(error.code);
      updateOutboxMessage(message.idempotencyKey, { status: 'failed', isAwaitingConnection });
      if (!isAwaitingConnection) {
        showErrorToast(getErrorMessage(error, 'chats'));
      }
    }
  }

  return {
    storeUnsentMessage,
    sendMessage: (chatId, body) => deliverMessage(storeUnsentMessage(chatId, body)),
    retryMessage: deliverMessage,
    resendInterruptedMessages: () =>
      useChatOutboxStore
        .getState()
        .messages.filter(
          (message) =>
            message.isAwaitingConnection &&
            message.userId === userId &&
            message.workspaceId === workspaceId,
        )
        .forEach(deliverMessage),
  };
}
