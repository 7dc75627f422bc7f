import { apiClient } from './client';
import { emitWithAck } from './socket';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NotificationList']>} */
export async function listNotifications(cursor) {
  const { data } = await apiClient.get('/notifications', { params: { cursor } });
  return data;
}

/** @returns {Promise<Schemas['UnreadNotificationCount']>} */
export async function markAllNotificationsRead() {
  const { data } = await apiClient.post('/notifications/read', {});
  return data;
}

/**
 * Uses the socket, so that opening a thread needs no further request.
 *
 * @param {Schemas['NotificationFilter']} thread
 * @returns {Promise<Schemas['UnreadNotificationCount']>}
 */
export function markThreadNotificationsRead(thread) {
  return emitWithAck('notification:read', thread);
}

/** @returns {Promise<Schemas['NotificationSummary']>} */
export async function getNotificationSummary() {
  const { data } = await apiClient.get('/me/notification-summary');
  return data;
}

/** @returns {Promise<Schemas['NotificationPrefs']>} */
export async function getNotificationPrefs() {
  const { data } = await apiClient.get('/me/notification-prefs');
  return data;
}

/**
 * @param {Schemas['NotificationPrefsChanges']} changes
 * @returns {Promise<Schemas['NotificationPrefs']>}
 */
export async function updateNotificationPrefs(changes) {
  const { data } = await apiClient.patch('/me/notification-prefs', changes);
  return data;
}
