import { apiClient } from './client';

export async function checkLiveness() {
  const { status } = await apiClient.head('/health/live');
  return status;
}
