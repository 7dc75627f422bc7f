import noop from 'lodash/noop';
import { useEffect, useEffectEvent } from 'react';

import {
  createCrashReport,
  savePendingCrashReport,
  sendPendingCrashReport,
} from '../api/crashReports';
import { useServices } from '../context/ServicesProvider';
import { anonymizeError } from '../utils/anonymizeError';

/** Reports each uncaught error, and returns the function that reports a caught one. */
export function useCrashReporting() {
  const { deviceInfo, uncaughtErrors } = useServices();

  const buildReport = (error) => ({
    ...anonymizeError(error),
    appVersion: deviceInfo.getAppVersion(),
    platform: deviceInfo.getPlatform(),
  });
  const reportCrash = (error) => createCrashReport(buildReport(error)).catch(noop);

  // The app must not keep running for a request after a fatal error, so the next start sends it.
  const handleUncaughtError = useEffectEvent(async (error, { isFatal }) => {
    if (isFatal) {
      await savePendingCrashReport(buildReport(error));
    } else {
      reportCrash(error);
    }
  });

  useEffect(
    () => uncaughtErrors.subscribe((error, details) => handleUncaughtError(error, details)),
    [uncaughtErrors],
  );

  useEffect(() => {
    sendPendingCrashReport().catch(noop);
  }, []);

  return reportCrash;
}
