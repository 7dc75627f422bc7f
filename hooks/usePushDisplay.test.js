import { act, waitFor } from '@testing-library/react-native';

import { unlockApp, useAppLockStore } from '../store/appLockStore';
import { useWorkspaceStore } from '../store/workspaceStore';
import { MEMBERSHIP, USER, WORKSPACE_ID } from '../test/account';
import { createServicesWithPush, installFakeClock } from '../test/notificationFixtures';
import { getCurrentRoute } from '../test/render';
import { renderApp } from '../test/renderApp';

const TICKET_DATA = { workspaceId: WORKSPACE_ID, ticketId: 'ticket-1' };
const TICKET_ROUTE = { name: 'Ticket', params: { ticketId: 'ticket-1' } };

const tapNotification = ({ push }, data) => act(async () => push.tapNotification(data));
const waitForRoute = (route) => waitFor(() => expect(getCurrentRoute()).toEqual(route));

installFakeClock();

test.each([
  [TICKET_ROUTE, TICKET_DATA],
  [
    { name: 'Chat', params: { chatId: 'chat-1' } },
    { workspaceId: WORKSPACE_ID, chatId: 'chat-1' },
  ],
  [{ name: 'Notifications' }, { workspaceId: WORKSPACE_ID }],
])('a tap opens %j', async (expectedRoute, data) => {
  const { services } = await renderApp();

  await tapNotification(services, data);

  await waitForRoute(expectedRoute);
});

test('the tap that started the app opens its ticket', async () => {
  await renderApp({ services: createServicesWithPush({ pendingTap: TICKET_DATA }) });

  await waitForRoute(TICKET_ROUTE);
});

test('a tap switches to the workspace of its ticket', async () => {
  const memberships = [MEMBERSHIP, { ...MEMBERSHIP, workspaceId: 'workspace-2' }];
  const { services } = await renderApp({ memberships });

  await tapNotification(services, { ...TICKET_DATA, workspaceId: 'workspace-2' });

  await waitForRoute(TICKET_ROUTE);
  expect(useWorkspaceStore.getState().workspaceId).toBe('workspace-2');
});

test('a tap on a locked app leads to its ticket after unlocking', async () => {
  const { services } = await renderApp();
  await act(async () => useAppLockStore.setState({ enabledUserId: USER.id, isLocked: true }));
  await tapNotification(services, TICKET_DATA);

  await act(async () => unlockApp());

  await waitForRoute(TICKET_ROUTE);
});
