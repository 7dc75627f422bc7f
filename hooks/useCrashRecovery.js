import { useMutation } from '@tanstack/react-query';

import { createCrashReport } from '../api/crashReports';
import { removeAllQueries } from '../api/queryPersistence';
import { useServices } from '../context/ServicesProvider';
import { anonymizeError } from '../utils/anonymizeError';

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
    // Cached data that a screen cannot render would crash it again.
    resetCache: removeAllQueries,
  };
}
