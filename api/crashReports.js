import AsyncStorage from '@react-native-async-storage/async-storage';

import { useSessionStore } from '../store/sessionStore';
import { apiClient } from './client';

const PENDING_REPORT_KEY = 'pending-crash-report';

export async function createCrashReport(report) {
  // With an explicit baseURL the request carries no token and no workspace id.
  await apiClient.post('/crash-reports', report, { baseURL: useSessionStore.getState().serverUrl });
}

export function savePendingCrashReport(report) {
  return AsyncStorage.setItem(PENDING_REPORT_KEY, JSON.stringify(report));
}

/** If it rejects, the report stays for the next call. */
export async function sendPendingCrashReport() {
  const report = JSON.parse(await AsyncStorage.getItem(PENDING_REPORT_KEY));
  if (report) {
    await createCrashReport(report);
    await AsyncStorage.removeItem(PENDING_REPORT_KEY);
  }
}
