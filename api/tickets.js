import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {{filter: string, q?: string, cursor?: string}} params
 * @returns {Promise<Schemas['TicketList']>}
 */
export async function listTickets(params) {
  const { data } = await apiClient.get('/tickets', { params });
  return data;
}

/** @returns {Promise<Schemas['Ticket']>} */
export async function getTicket(ticketId) {
  const { data } = await apiClient.get(`/tickets/${ticketId}`);
  return data;
}

/** @returns {Promise<Schemas['Ticket']>} */
export async function createTicket(fields) {
  const { data } = await apiClient.post('/tickets', fields);
  return data;
}

/**
 * @param {Schemas['TicketChanges']} changes
 * @returns {Promise<Schemas['Ticket']>}
 */
export async function updateTicket(ticketId, changes) {
  const { data } = await apiClient.patch(`/tickets/${ticketId}`, changes);
  return data;
}
