import { createPersistedStore } from './persistedStore';
import { addSessionEndListener } from './sessionStore';

export const useWorkspaceStore = createPersistedStore('workspace', () => ({
  workspaceId: null,
  /** True after the user lost the membership of the workspace that was active. */
  isAccessLost: false,
}));

export function selectWorkspace(workspaceId) {
  useWorkspaceStore.setState({ workspaceId, isAccessLost: false });
}

export function markWorkspaceAccessLost() {
  useWorkspaceStore.setState({ workspaceId: null, isAccessLost: true });
}

addSessionEndListener(() => selectWorkspace(null));
