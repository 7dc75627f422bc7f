/** Returns the route that a notification, or the `data` of its push, opens. */
export function getNotificationRoute({ ticketId, chatId, customerId }) {
  if (ticketId) {
    return { name: 'Ticket', params: { ticketId } };
  }
  if (chatId) {
    return { name: 'Chat', params: { chatId } };
  }
  return customerId ? { name: 'Customer', params: { customerId } } : { name: 'Notifications' };
}
