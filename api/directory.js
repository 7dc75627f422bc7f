import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Member'][]>} */
export async function listMembers() {
  const { data } = await apiClient.get('/members');
  return data.items;
}

/** @returns {Promise<Schemas['Group'][]>} */
export async function listGroups() {
  const { data } = await apiClient.get('/groups');
  return data.items;
}

/** @returns {Promise<string[]>} */
export async function listTags() {
  const { data } = await apiClient.get('/tags');
  return data.items;
}
