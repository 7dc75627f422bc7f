import { focusManager } from '@tanstack/react-query';

import { useAccessCheck } from '../hooks/useAccessCheck';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useAuthEffects } from '../hooks/useAuthEffects';
import { useCalendarEffects } from '../hooks/useCalendarEffects';
import { useChatEffects } from '../hooks/useChatEffects';
import { useConnectivityMonitor } from '../hooks/useConnectivityMonitor';
import { useFileCleanup } from '../hooks/useFileCleanup';
import { useInboxEffects } from '../hooks/useInboxEffects';
import { useApplyLanguage } from '../hooks/useLanguage';
import { useNotificationCleanup } from '../hooks/useNotificationCleanup';
import { useNotificationEffects } from '../hooks/useNotificationEffects';
import { useProfileSync } from '../hooks/useProfileSync';
import { useSocketConnection } from '../hooks/useSocketConnection';
import { useThreadEffects } from '../hooks/useThreadEffects';
import { useWorkspaceRefetch } from '../hooks/useWorkspaceRefetch';
import { useSessionStore } from '../store/sessionStore';
import { useWorkspaceStore } from '../store/workspaceStore';
import { useDeepLinks } from './deepLinks';
import { useRequestedWorkspace } from './useScreenRequest';

/** Runs the work that belongs to no screen: for the app, the session and the active workspace. */
export default function AppEffects() {
  const userId = useSessionStore((state) => state.userId);

  useApplyLanguage();
  useAppStateChange((appState) => focusManager.setFocused(appState !== 'background'));
  useConnectivityMonitor();
  useDeepLinks();
  useAuthEffects();
  useFileCleanup();
  useNotificationCleanup();

  return userId && <SessionEffects key={userId} />;
}

function SessionEffects() {
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);

  useAccessCheck();
  useProfileSync();
  useRequestedWorkspace();

  return workspaceId && <WorkspaceEffects key={workspaceId} />;
}

function WorkspaceEffects() {
  useInboxEffects();
  useThreadEffects();
  useChatEffects();
  useCalendarEffects();
  useNotificationEffects();
  useWorkspaceRefetch();
  useSocketConnection();

  return null;
}
