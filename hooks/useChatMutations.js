import { useMutation, useQueryClient } from '@tanstack/react-query';

import {
  acceptChat,
  convertChat,
  endChat,
  markChatRead,
  startChat,
  updateAvailability,
} from '../api/chats';
import { getErrorMessage } from '../i18n/errorMessage';
import { showErrorToast } from '../utils/toast';
import { useChatCache, useChatKeys } from './useChatCache';

function showChatError(error) {
  showErrorToast(getErrorMessage(error, 'chats'));
}

// onSuccess belongs to the mutation, not to the call: the result can unmount the calling row.
function useChatMutation(mutationFn, { onSuccess, onError } = {}) {
  const queryClient = useQueryClient();
  const keys = useChatKeys();
  const { applyChat } = useChatCache();

  return useMutation({
    mutationFn,
    onSuccess(chat) {
      applyChat(chat);
      onSuccess?.(chat);
    },
    onError(error) {
      onError?.(error);
      // A refusal can mean that the list is out of date.
      queryClient.invalidateQueries({ queryKey: keys.list });
    },
  });
}

export function useAcceptChat(onSuccess) {
  return useChatMutation(acceptChat, { onSuccess, onError: showChatError });
}

export function useStartChat(onSuccess) {
  return useChatMutation(startChat, { onSuccess, onError: showChatError });
}

export function useEndChat(onSuccess) {
  return useChatMutation(endChat, { onSuccess });
}

export function useConvertChat(onSuccess) {
  return useChatMutation(convertChat, { onSuccess });
}

export function useMarkChatRead() {
  return useChatMutation(markChatRead);
}

export function useUpdateAvailability() {
  const { applyAvailability } = useChatCache();
  return useMutation({
    mutationFn: updateAvailability,
    onSuccess: applyAvailability,
    onError: showChatError,
  });
}
