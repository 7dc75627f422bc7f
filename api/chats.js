import { apiClient } from './client';
import { emitEvent, emitWithAck } from './socket';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ChatList']>} */
export async function listChats() {
  const { data } = await apiClient.get('/chats');
  return data;
}

/** @returns {Promise<Schemas['Chat']>} */
export async function getChat(chatId) {
  const { data } = await apiClient.get(`/chats/${chatId}`);
  return data;
}

/** @returns {Promise<Schemas['ChatMessage'][]>} */
export async function listChatMessages(chatId) {
  const { data } = await apiClient.get(`/chats/${chatId}/messages`);
  return data.items;
}

/** @returns {Promise<Schemas['Chat']>} */
export async function startChat(visitorId) {
  const { data } = await apiClient.post('/chats', { visitorId });
  return data;
}

/** @returns {Promise<Schemas['Chat']>} */
export function acceptChat(chatId) {
  return emitWithAck('chat:accept', { chatId });
}

/** @returns {Promise<Schemas['ChatMessage']>} */
export function sendChatMessage({ chatId, body, idempotencyKey }) {
  return emitWithAck('chat:send', { chatId, body, idempotencyKey });
}

export function reportTyping(chatId) {
  emitEvent('chat:typing', { chatId });
}

/** @returns {Promise<Schemas['Chat']>} */
export async function markChatRead({ chatId, sequence }) {
  const { data } = await apiClient.post(`/chats/${chatId}/read`, { sequence });
  return data;
}

/** @returns {Promise<Schemas['Chat']>} */
export async function endChat(chatId) {
  const { data } = await apiClient.post(`/chats/${chatId}/end`);
  return data;
}

/** @returns {Promise<Schemas['Chat']>} */
export async function convertChat({ chatId, ...requester }) {
  const { data } = await apiClient.post(`/chats/${chatId}/convert`, requester);
  return data;
}

/** @returns {Promise<Schemas['VisitorList']>} */
export async function listVisitors(cursor) {
  const { data } = await apiClient.get('/visitors', { params: { cursor } });
  return data;
}

/** @returns {Promise<Schemas['Availability']>} */
export async function updateAvailability(online) {
  const { data } = await apiClient.patch('/me/availability', { online });
  return data;
}

/** @returns {Promise<Schemas['ChatRouting']>} */
export async function getChatRouting() {
  const { data } = await apiClient.get('/chat-routing');
  return data;
}

/**
 * @param {Schemas['ChatRoutingChanges']} changes
 * @returns {Promise<Schemas['ChatRouting']>}
 */
export async function updateChatRouting(changes) {
  const { data } = await apiClient.patch('/chat-routing', changes);
  return data;
}
