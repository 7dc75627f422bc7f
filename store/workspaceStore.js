import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { addSessionEndListener } from './sessionStore';

export const useWorkspaceStore = create(
  persist(
    () => ({
      workspaceId: null,
      /** True after the user lost the membership of the workspace that was active. */
      isAccessLost: false,
    }),
    { name: 'workspace', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

export function selectWorkspace(workspaceId) {
  useWorkspaceStore.setState({ workspaceId, isAccessLost: false });
}

export function markWorkspaceAccessLost() {
  useWorkspaceStore.setState({ workspaceId: null, isAccessLost: true });
}

addSessionEndListener(() => selectWorkspace(null));
