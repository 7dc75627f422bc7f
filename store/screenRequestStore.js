import { create } from 'zustand';

import { addSessionEndListener } from './sessionStore';

export const useScreenRequestStore = create(() => ({ request: null }));

/**
 * Opens a screen for a link or a notification: now, or as soon as a user is signed in. With
 * `workspaceId`, the app first switches to that workspace.
 *
 * @param {{name: string, params?: object, workspaceId?: string}} request
 */
export function requestScreen(request) {
  useScreenRequestStore.setState({ request });
}

export function clearScreenRequest() {
  useScreenRequestStore.setState({ request: null });
}

addSessionEndListener(clearScreenRequest);
