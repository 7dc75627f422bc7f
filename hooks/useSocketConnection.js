import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { restartQueries } from '../api/inFlightQueries';
import { openSocket, reconnectSocket } from '../api/socket';
import { useSessionStore } from '../store/sessionStore';
import { useWorkspaceStore } from '../store/workspaceStore';
import { useAppStateChange } from './useAppStateChange';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the socket of the active workspace open, and refetches what it missed while closed. */
export function useSocketConnection() {
  const queryClient = useQueryClient();
  const serverUrl = useSessionStore((state) => state.serverUrl);
  const token = useSessionStore((state) => state.token);
  const workspaceId = useWorkspaceStore((state) => state.workspaceId);

  useEffect(() => openSocket({ serverUrl, token, workspaceId }), [serverUrl, token, workspaceId]);

  useEffect(
    () =>
      onlineManager.subscribe((isOnline) => {
        if (isOnline) {
          reconnectSocket();
        }
      }),
    [],
  );

  useAppStateChange((appState) => {
    if (appState === 'active') {
      reconnectSocket();
    }
  });

  useSocketEvent('reconnect', () => restartQueries(queryClient));
  useSocketEvent('events:missed', () => restartQueries(queryClient));
}
