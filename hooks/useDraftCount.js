import { useChatOutboxStore } from '../store/chatOutboxStore';
import { selectDraftCount, useDraftStore } from '../store/draftStore';
import { useCurrentUserId } from './useCurrentUser';

/** Counts the signed-in user's drafts and unsent chat messages in every workspace. */
export function useDraftCount() {
  const userId = useCurrentUserId();
  const draftCount = useDraftStore((state) => selectDraftCount(state, userId));
  const outboxCount = useChatOutboxStore(
    ({ messages }) => messages.filter((message) => message.userId === userId).length,
  );
  return draftCount + outboxCount;
}
