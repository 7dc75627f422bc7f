import { useEffect } from 'react';
import { AppState } from 'react-native';

import { emitEvent } from '../api/socket';
import { useAppStateChange } from './useAppStateChange';
import { useSocketEvent } from './useSocketEvent';

// The server forgets the foreground state after 60 seconds.
const REPORT_INTERVAL_MS = 25_000;

function reportAppState() {
  emitEvent('app:state', { isForeground: AppState.currentState !== 'background' });
}

/** Tells the server whether the app is open, which selects the socket or the gateway for pushes. */
export function useForegroundReport() {
  useSocketEvent('connect', reportAppState);
  useAppStateChange(reportAppState);

  useEffect(() => {
    const timer = setInterval(reportAppState, REPORT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
}
