import { useSessionStore } from '../store/sessionStore';
import { apiClient } from './client';

export async function createCrashReport(report) {
  // With an explicit baseURL the request carries no token and no workspace id.
  await apiClient.post('/crash-reports', report, { baseURL: useSessionStore.getState().serverUrl });
}
