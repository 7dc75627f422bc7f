import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

const SESSION_KEY = 'session';
const INSTALL_MARKER_KEY = 'installed';

/** @typedef {'signed_out' | 'session_revoked' | 'session_expired' | 'unauthenticated'} EndReason */

export const useSessionStore = create(() => ({
  /** The team's server, without a trailing slash. Empty if the build has no default. */
  serverUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  token: null,
  userId: null,
  /** @type {EndReason | null} */
  endReason: null,
}));

const sessionEndListeners = new Set();

/**
 * Registers cleanup for the end of a session, and returns the function that removes it.
 *
 * @param {(session: {reason: EndReason, userId: string, token: string, serverUrl: string}) => void} listener
 */
export function addSessionEndListener(listener) {
  sessionEndListeners.add(listener);
  return () => {
    sessionEndListeners.delete(listener);
  };
}

/** @param {EndReason} reason */
export function endSession(reason) {
  const { serverUrl, token, userId } = useSessionStore.getState();
  if (!token) {
    return;
  }
  useSessionStore.setState({ token: null, userId: null, endReason: reason });
  sessionEndListeners.forEach((listener) => listener({ reason, serverUrl, token, userId }));
}

export function setSession({ token, userId }) {
  useSessionStore.setState({ token, userId, endReason: null });
}

export function clearEndReason() {
  useSessionStore.setState({ endReason: null });
}

export function setServerUrl(serverUrl) {
  useSessionStore.setState({ serverUrl });
}

// iOS keeps keychain items after an uninstall, but not AsyncStorage.
async function removeSessionOfPreviousInstall(secureStorage) {
  if ((await AsyncStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    await secureStorage.removeItem(SESSION_KEY);
    await AsyncStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
}

export async function restoreSession(secureStorage) {
  // An AsyncStorage failure must not cost the session.
  await Promise.allSettled([removeSessionOfPreviousInstall(secureStorage)]);
  const savedSession = await secureStorage.getItem(SESSION_KEY);
  if (savedSession) {
    useSessionStore.setState(JSON.parse(savedSession));
  }
}

/** Writes each change of the session to `secureStorage`. Returns the function that stops it. */
export function persistSession(secureStorage) {
  return useSessionStore.subscribe(({ serverUrl, token, userId }) =>
    secureStorage.setItem(SESSION_KEY, JSON.stringify({ serverUrl, token, userId })),
  );
}
