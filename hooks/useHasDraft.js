import { selectDraft, useDraftStore } from '../store/draftStore';
import { hasDraftContent } from '../utils/drafts';
import { useDraftKey } from './useDraftKey';

export function useHasDraft(ticketId) {
  const draftKey = useDraftKey(ticketId);
  return useDraftStore((state) => hasDraftContent(selectDraft(state, draftKey)));
}
