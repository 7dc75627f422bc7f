import { focusManager, onlineManager } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useEffect } from 'react';

import { checkLiveness } from '../api/health';
import { useServices } from '../context/ServicesProvider';
import { useIsOffline } from './useIsOffline';

const PROBE_INTERVAL_MS = 3000;

/** Follows the device's network state, and probes the server while the app is offline. */
export function useConnectivityMonitor() {
  const { connectivity } = useServices();
  const isOffline = useIsOffline();

  useEffect(
    () => connectivity.subscribe((isConnected) => onlineManager.setOnline(isConnected)),
    [connectivity],
  );

  useEffect(() => {
    if (!isOffline) {
      return undefined;
    }
    // The API client records the outcome of each request, the probe included.
    const timer = setInterval(() => {
      if (focusManager.isFocused()) {
        checkLiveness().catch(noop);
      }
    }, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline]);
}
