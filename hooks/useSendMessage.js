import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { listMembers } from '../api/directory';
import { createMessage } from '../api/messages';
import { useServices } from '../context/ServicesProvider';
import { getDraft, selectDraft, updateDraft, useDraftStore } from '../store/draftStore';
import { normalizeBody } from '../utils/drafts';
import { useAttachmentRequest } from './useAttachmentRequest';
import { useDraftKey } from './useDraftKey';
import { useRefetchWithoutSocket } from './useRefetchWithoutSocket';
import { useSettleDraft } from './useSettleDraft';
import { useThreadCache } from './useThreadCache';

// The server refuses the id of a teammate who was removed after the draft was written.
async function listMentionedMemberIds({ isInternal, mentionedUserIds }) {
  if (!isInternal || mentionedUserIds.length === 0) {
    return [];
  }
  const memberIds = (await listMembers()).map(({ userId }) => userId);
  return mentionedUserIds.filter((userId) => memberIds.includes(userId));
}

/**
 * Sends a ticket's draft. The draft keeps its content and its idempotency key until the app has
 * seen the stored message, so a retry, also after a restart, stores no second one.
 *
 * @param {object} options
 * @param {(latestMessageId: string) => void} options.onUnseenMessages The send was refused, and the thread now has the new messages.
 */
export function useSendMessage(ticketId, { seenMessageId, onSent, onUnseenMessages }) {
  const { haptics } = useServices();
  const draftKey = useDraftKey(ticketId);
  const threadCache = useThreadCache();
  const settleDraft = useSettleDraft();
  const sendWithFiles = useAttachmentRequest(draftKey);
  const refetchWithoutSocket = useRefetchWithoutSocket();
  const currentDraft = useDraftStore((state) => selectDraft(state, draftKey));

  function postDraft(draft) {
    return sendWithFiles(draft.files, async (attachmentIds) =>
      createMessage(ticketId, {
        body: normalizeBody(draft.body),
        isInternal: draft.isInternal,
        attachmentIds,
        mentionedUserIds: await listMentionedMemberIds(draft),
        ticketChanges: draft.ticketChanges,
        lastSeenMessageId: seenMessageId,
        idempotencyKey: draft.idempotencyKey,
      }),
    );
  }

  async function handleRefusal({ code }) {
    if (code === 'unseen_messages') {
      await threadCache.refetchThread(ticketId);
      onUnseenMessages(threadCache.getMessages(ticketId)[0]?.id);
    } else if (code === 'idempotency_key_reused') {
      await threadCache.refetchThread(ticketId);
      threadCache.getMessages(ticketId).forEach(settleDraft);
      updateDraft(draftKey, { idempotencyKey: undefined });
    } else if (code === 'ticket_closed') {
      refetchWithoutSocket();
    }
  }

  const mutation = useMutation({
    mutationFn: postDraft,
    onError: handleRefusal,
    onSuccess(message) {
      settleDraft(message);
      threadCache.insertMessage(message);
      refetchWithoutSocket();
      haptics.playLightImpact();
      onSent();
    },
  });

  function sendDraft() {
    updateDraft(draftKey, ({ idempotencyKey = randomUUID() }) => ({ idempotencyKey }));
    mutation.mutate(getDraft(draftKey));
  }

  // An event can confirm a message before its response arrives, or after that was lost.
  const isConfirmed = mutation.variables?.idempotencyKey !== currentDraft.idempotencyKey;

  function isErrorCurrent({ code }) {
    if (code === 'upload_failed') {
      return currentDraft.files.some(({ attachmentId }) => !attachmentId);
    }
    return code === 'idempotency_key_reused' || !isConfirmed;
  }

  return {
    sendDraft,
    isSending: mutation.isPending && !isConfirmed,
    sendError: mutation.isError && isErrorCurrent(mutation.error) ? mutation.error : null,
  };
}
