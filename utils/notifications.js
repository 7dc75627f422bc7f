/** Returns the route that a notification, or the `data` of its push, opens. */
export function getNotificationRoute({ ticketId, chatId }) {
  if (ticketId) {
    return { name: 'Ticket', params: { ticketId } };
  }
  return chatId ? { name: 'Chat', params: { chatId } } : { name: 'Notifications' };
}
