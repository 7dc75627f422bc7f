import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MessageList']>} */
export async function listMessages(ticketId, cursor) {
  const { data } = await apiClient.get(`/tickets/${ticketId}/messages`, { params: { cursor } });
  return data;
}

/**
 * @param {Schemas['MessageInput']} message
 * @returns {Promise<Schemas['Message']>}
 */
export async function createMessage(ticketId, message) {
  const { data } = await apiClient.post(`/tickets/${ticketId}/messages`, message);
  return data;
}

export async function retryMessageDelivery(messageId) {
  await apiClient.post(`/messages/${messageId}/retry`);
}

export async function markThreadRead(ticketId) {
  await apiClient.post(`/tickets/${ticketId}/read`);
}
