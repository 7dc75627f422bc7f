import { createDraftKey } from '../store/draftStore';
import { useWorkspaceStore } from '../store/workspaceStore';
import { useCurrentUserId } from './useCurrentUser';

/** Returns a function that gives a ticket's draft key for the current user and workspace. */
export function useDraftKeyFactory() {
  const userId = useCurrentUserId();
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);

  return (ticketId) => createDraftKey({ userId, workspaceId, ticketId });
}

export function useDraftKey(ticketId) {
  const getDraftKey = useDraftKeyFactory();
  return getDraftKey(ticketId);
}
