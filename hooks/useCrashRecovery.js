import { useMutation } from '@tanstack/react-query';

import { createCrashReport } from '../api/crashReports';
import { removeAllQueries } from '../api/queryPersistence';
import { useServices } from '../context/ServicesProvider';
import { useAppLockStore } from '../store/appLockStore';
import { anonymizeError } from '../utils/anonymizeError';

function prepareRestart() {
  // Cached data that a screen cannot render would crash it again.
  removeAllQueries();
  // The app lock does not run behind the recovery screen, so a restart locks like a cold start.
  useAppLockStore.setState({ isLocked: true, isCovered: false });
}

export function useCrashRecovery() {
  const { deviceInfo } = useServices();
  const { mutate: sendReport } = useMutation({ mutationFn: createCrashReport });

  return {
    reportCrash: (error) =>
      sendReport({
        ...anonymizeError(error),
        appVersion: deviceInfo.getAppVersion(),
        platform: deviceInfo.getPlatform(),
      }),
    prepareRestart,
  };
}
