import { selectDraftCount, useDraftStore } from '../store/draftStore';
import { useCurrentUserId } from './useCurrentUser';

/** Counts the signed-in user's unsent drafts in every workspace. */
export function useDraftCount() {
  const userId = useCurrentUserId();
  return useDraftStore((state) => selectDraftCount(state, userId));
}
