import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['User']>} */
export async function getCurrentUser(requestConfig) {
  const { data } = await apiClient.get('/me', requestConfig);
  return data;
}

/**
 * @param {{locale?: string, timezone?: string}} changes
 * @returns {Promise<Schemas['User']>}
 */
export async function updateCurrentUser(changes) {
  const { data } = await apiClient.patch('/me', changes);
  return data;
}

/** @returns {Promise<Schemas['Membership'][]>} */
export async function listMemberships(requestConfig) {
  const { data } = await apiClient.get('/me/memberships', requestConfig);
  return data.items;
}
