import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Macro'][]>} */
export async function listMacros() {
  const { data } = await apiClient.get('/macros');
  return data.items;
}
