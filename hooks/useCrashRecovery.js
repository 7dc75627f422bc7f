import { removeAllQueries } from '../api/queryPersistence';
import { useAppLockStore } from '../store/appLockStore';
import { useCrashReporting } from './useCrashReporting';

function prepareRestart() {
  // Cached data that a screen cannot render would crash it again.
  removeAllQueries();
  // The app lock does not run behind the recovery screen, so a restart locks like a cold start.
  useAppLockStore.setState({ isLocked: true, isCovered: false });
}

export function useCrashRecovery() {
  return { reportCrash: useCrashReporting(), prepareRestart };
}
