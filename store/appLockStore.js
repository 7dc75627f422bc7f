import { APP_LOCK_DELAY_MS } from '../constants/auth';
import { createPersistedStore } from './persistedStore';
import { addSessionEndListener } from './sessionStore';

export const useAppLockStore = createPersistedStore(
  'app-lock',
  () => ({
    /** The user who turned the lock on, or null while it is off. */
    enabledUserId: null,
    // Not persisted, so every cold start begins locked.
    isLocked: true,
    isCovered: false,
    backgroundedAt: null,
  }),
  { partialize: ({ enabledUserId }) => ({ enabledUserId }) },
);

export function enableAppLock(userId) {
  useAppLockStore.setState({ enabledUserId: userId, isLocked: false });
}

export function disableAppLock() {
  useAppLockStore.setState({ enabledUserId: null, isCovered: false, backgroundedAt: null });
}

export function unlockApp() {
  // A biometric prompt can put the app in the background. Its duration must not lock the app again.
  useAppLockStore.setState(({ backgroundedAt }) => ({
    isLocked: false,
    backgroundedAt: backgroundedAt && Date.now(),
  }));
}

// A negative duration means that the clock was set back, which must not bypass the lock.
function hasLockDelayPassed(backgroundedAt) {
  const elapsedMs = Date.now() - backgroundedAt;
  return elapsedMs >= APP_LOCK_DELAY_MS || elapsedMs < 0;
}

/** @param {'active' | 'inactive' | 'background'} appState Face ID makes the app "inactive". */
export function applyAppState(appState) {
  const { enabledUserId, isLocked, backgroundedAt } = useAppLockStore.getState();
  if (enabledUserId === null) {
    return;
  }
  if (appState === 'active') {
    useAppLockStore.setState({
      isLocked: isLocked || (backgroundedAt !== null && hasLockDelayPassed(backgroundedAt)),
      isCovered: false,
      backgroundedAt: null,
    });
  } else {
    useAppLockStore.setState({
      isCovered: true,
      backgroundedAt: backgroundedAt ?? (appState === 'background' ? Date.now() : null),
    });
  }
}

addSessionEndListener(({ reason }) => {
  if (reason !== 'session_expired') {
    disableAppLock();
  }
});
