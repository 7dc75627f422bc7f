import { useSettleDraft } from './useSettleDraft';
import { useSocketEvent } from './useSocketEvent';
import { useThreadCache } from './useThreadCache';

/** Applies new messages to threads and drafts. */
export function useThreadEffects() {
  const threadCache = useThreadCache();
  const settleDraft = useSettleDraft();

  useSocketEvent('ticket:message', (message) => {
    settleDraft(message);
    threadCache.upsertMessage(message);
  });
}
