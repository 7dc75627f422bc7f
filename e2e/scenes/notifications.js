import { openScreen, setOffline } from '../support/app';
import { failRequests, holdRequests, stubResponse } from '../support/network';
import { setQuietHours } from '../support/quietHours';

const LIST_PATH = '/notifications';
const MINUTE_MS = 60_000;

const EVERY_KIND = [
  {
    kind: 'replied',
    actorName: 'Maximiliane von Hohenberg-Lindenfels',
    subject: 'The invoice for our three shops still shows the old company address and VAT number',
    excerpt:
      'Thank you! Could you send a credit note too? Our accountant closes the books today, and she needs it before noon.',
    quietReason: 'quiet_hours',
  },
  { kind: 'reply_not_delivered', subject: 'Change the delivery address' },
  { kind: 'invitation_not_delivered', actorName: 'Maya Okafor', customerId: 'customer-1' },
  { kind: 'chat_requeued', chatId: 'chat-1', quietReason: 'paused' },
  { kind: 'new_chat', chatId: 'chat-1', isRead: true },
  { kind: 'mentioned', actorName: 'ليلى حداد', subject: 'تم خصم المبلغ مرتين', isRead: true },
  { kind: 'sla_risk', subject: 'Cannot add a second seat', isRead: true },
  { kind: 'assigned', subject: 'Export to CSV stops halfway', isRead: true },
];

const openList = ({ page }) => openScreen(page, 'Notifications');

function leavePermissionUndetermined(fakes) {
  fakes.push.permission = 'undetermined';
}

export default [
  { name: 'list', show: openList },
  {
    name: 'list-quiet',
    isIsolated: true,
    async prepare({ page, api, workspace: { workspaceId } }) {
      const items = EVERY_KIND.map((fields, index) => ({
        id: `notification-${index}`,
        createdAt: new Date(Date.now() - (4 + index * 47) * MINUTE_MS),
        ...(fields.subject && { ticketId: `ticket-${index}`, ticketNumber: 4821 - index }),
        ...fields,
      }));
      await setQuietHours(api, 23);
      await stubResponse(page, LIST_PATH, { items, nextCursor: null });
      await stubResponse(page, '/me/notification-summary', { unreadCounts: { [workspaceId]: 4 } });
    },
    show: openList,
  },
  { name: 'list-empty', isIsolated: true, show: openList },
  {
    name: 'list-loading',
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, LIST_PATH),
    show: openList,
  },
  { name: 'list-error', prepare: ({ page }) => failRequests(page, LIST_PATH), show: openList },
  {
    name: 'list-offline',
    async show({ page, t }) {
      await openList({ page });
      await page.getByText(t('notifications:list.markAllRead')).waitFor();
      await setOffline(page, true);
    },
  },
  { name: 'list-permission', configureFakes: leavePermissionUndetermined, show: openList },
  { name: 'inbox-invitation', configureFakes: leavePermissionUndetermined },
];
