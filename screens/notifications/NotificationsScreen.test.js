import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { WORKSPACE_ID } from '../../test/account';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import {
  installFakeClock,
  NOTIFICATION,
  servePrefs,
  serveSummary,
} from '../../test/notificationFixtures';
import { getCurrentRoute, renderScreen } from '../../test/render';
import NotificationsScreen from './NotificationsScreen';

installFakeClock();

beforeEach(() => {
  servePrefs();
  serveSummary({ unreadCount: 1 });
});

function renderList(items = [NOTIFICATION]) {
  fakeApi.on('GET /notifications', { items, nextCursor: null });
  renderScreen(NotificationsScreen);
}

test('a row states the event, its unread state and its ticket', async () => {
  renderList();

  expect(
    await screen.findByLabelText(
      'Maya Okafor replied, Unread, #4821 · Charged twice, Any news?, Today, 9:39 AM',
    ),
  ).toBeOnTheScreen();
});

test.each([
  ['quiet_hours', 'During quiet hours'],
  ['paused', 'While paused'],
])('marks an event with the quiet reason %s', async (quietReason, expectedLabel) => {
  renderList([{ ...NOTIFICATION, quietReason }]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  ['Ticket', { ticketId: 'ticket-1' }],
  ['Chat', { chatId: 'chat-1' }],
])('a row opens its %s', async (name, params) => {
  renderList([{ ...NOTIFICATION, ticketId: undefined, ...params }]);

  await userEvent.press(await screen.findByText('Maya Okafor replied'));

  expect(getCurrentRoute()).toEqual({ name, params });
});

test('the row of an undelivered invitation opens its customer', async () => {
  const params = { customerId: 'customer-1' };
  renderList([
    { ...NOTIFICATION, kind: 'invitation_not_delivered', ticketId: undefined, ...params },
  ]);

  await userEvent.press(
    await screen.findByText('Maya Okafor did not get the invitation or its update.'),
  );

  expect(getCurrentRoute()).toEqual({ name: 'Customer', params });
});

test('"Mark all read" clears the unread state', async () => {
  fakeApi.on('POST /notifications/read', { workspaceId: WORKSPACE_ID, unreadCount: 0 });
  renderList();

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await waitFor(() => expect(screen.queryByLabelText(/Unread/)).toBeNull());
  expect(screen.queryByText('1 unread')).toBeNull();
});

test('a failed "Mark all read" is reported and changes nothing', async () => {
  fakeApi.on('POST /notifications/read', createErrorResponse(500, 'internal_error'));
  renderList();

  await userEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  expect(await screen.findByText(/server/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/Unread/)).toBeOnTheScreen();
});

test('says until when pushes are suppressed', async () => {
  servePrefs({ isQuiet: true, quietUntil: '2027-01-13T07:00:00Z' });

  renderList();

  expect(await screen.findByText('Quiet until 7:00 AM tomorrow')).toBeOnTheScreen();
});

test('shows the empty state without notifications', async () => {
  renderList([]);

  expect(await screen.findByText('You’re all caught up')).toBeOnTheScreen();
});
