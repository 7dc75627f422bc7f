import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @param {Schemas['PushTokenInput']} input */
export async function registerPushToken(input, workspaceId) {
  await apiClient.post('/push/tokens', input, { headers: { 'X-Workspace': workspaceId } });
}

export async function unregisterPushToken() {
  await apiClient.delete('/push/tokens');
}

/** @returns {Promise<Schemas['TestPushResult']>} */
export async function sendTestPush() {
  const { data } = await apiClient.post('/push/test');
  return data;
}
