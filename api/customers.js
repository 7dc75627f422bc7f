import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{q?: string, cursor?: string}} params
 * @returns {Promise<Schemas['CustomerList']>}
 */
export async function listCustomers(params) {
  const { data } = await apiClient.get('/customers', { params });
  return data;
}

/** @returns {Promise<Schemas['Customer']>} */
export async function getCustomer(customerId) {
  const { data } = await apiClient.get(`/customers/${customerId}`);
  return data;
}

/** @returns {Promise<Schemas['TicketList']>} */
export async function listCustomerTickets(customerId, cursor) {
  const { data } = await apiClient.get(`/customers/${customerId}/tickets`, { params: { cursor } });
  return data;
}

/** @returns {Promise<Schemas['Customer']>} */
export async function createCustomer(fields) {
  const { data } = await apiClient.post('/customers', fields);
  return data;
}

/** @returns {Promise<Schemas['Customer']>} */
export async function updateCustomer(customerId, changes) {
  const { data } = await apiClient.patch(`/customers/${customerId}`, changes);
  return data;
}
