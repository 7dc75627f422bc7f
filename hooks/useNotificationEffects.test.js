import { act, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../navigation/navigationRef';
import { unlockApp, useAppLockStore } from '../store/appLockStore';
import { USER, WORKSPACE_ID } from '../test/account';
import { setAppState } from '../test/appState';
import { fakeApi } from '../test/fakeApi';
import { fakeSocket } from '../test/fakeSocket';
import { createServicesWithPush, serveSummary } from '../test/notificationFixtures';
import { renderHookWithProviders } from '../test/render';
import { useNotificationEffects } from './useNotificationEffects';
import { useUnreadCounts } from './useUnreadCounts';

const TICKET = { ticketId: 'ticket-1' };
const CHAT = { chatId: 'chat-1' };
const THREADS = [
  ['Ticket', TICKET],
  ['Chat', CHAT],
  ['Customer', { customerId: 'customer-1' }],
];

let push;
let unreadCounts;

const openScreen = (name, params) => act(async () => navigationRef.navigate(name, params));
const listReadThreads = () => fakeSocket.getEmittedPayloads('notification:read');
const lockApp = () =>
  act(async () => useAppLockStore.setState({ enabledUserId: USER.id, isLocked: true }));

function receiveCount(unreadCount, workspaceId = WORKSPACE_ID) {
  return fakeSocket.receive('notification:count', { workspaceId, unreadCount });
}

function receivePush(thread) {
  const data = { workspaceId: WORKSPACE_ID, ...thread };
  return fakeSocket.receive('push:show', { id: 'push-1', title: 'Maya replied', body: 'Hi', data });
}

beforeEach(async () => {
  serveSummary({ unreadCount: 2 });
  fakeSocket.onEmit('notification:read', { data: { workspaceId: WORKSPACE_ID, unreadCount: 1 } });
  const services = createServicesWithPush({ canGetToken: false });
  ({ push } = services);
  ({ result: unreadCounts } = renderHookWithProviders(
    () => {
      useNotificationEffects();
      return useUnreadCounts();
    },
    { services },
  ));
  await waitFor(() => expect(unreadCounts.current).toEqual({ [WORKSPACE_ID]: 2 }));
});

describe('unread counts', () => {
  test('follow the events of another workspace', async () => {
    await receiveCount(5, 'workspace-2');

    await waitFor(() => expect(unreadCounts.current['workspace-2']).toBe(5));
  });

  test('set the icon badge', async () => {
    await receiveCount(3);

    await waitFor(() => expect(push.badgeCount).toBe(3));
  });

  test('are refetched once after a burst of 100 events', async () => {
    jest.useFakeTimers();
    for (let count = 1; count <= 100; count += 1) {
      await receiveCount(count);
    }

    await act(() => jest.advanceTimersByTimeAsync(20_000));
    jest.useRealTimers();

    expect(fakeApi.getRequests('GET /me/notification-summary')).toHaveLength(2);
  });
});

describe('a push over the socket', () => {
  test('is shown on a device without a token', async () => {
    await receivePush(TICKET);

    expect(push.shownNotifications).toMatchObject([{ title: 'Maya replied', data: TICKET }]);
  });

  test('is confirmed to the server', async () => {
    await receivePush(TICKET);

    expect(fakeSocket.getEmittedPayloads('push:received')).toEqual([{ id: 'push-1' }]);
  });

  test.each(THREADS)('shows no banner for the %s on screen', async (routeName, thread) => {
    await openScreen(routeName, thread);

    await receivePush(thread);

    expect(push.shownNotifications).toEqual([]);
  });

  test('shows a banner while another ticket is on screen', async () => {
    await openScreen('Ticket', { ticketId: 'ticket-2' });

    await receivePush(TICKET);

    expect(push.shownNotifications).toHaveLength(1);
  });

  test('shows a banner for the ticket under the lock screen', async () => {
    await lockApp();
    await openScreen('Ticket', TICKET);

    await receivePush(TICKET);

    expect(push.shownNotifications).toHaveLength(1);
  });

  test('is dismissed when its ticket opens', async () => {
    await receivePush(TICKET);

    await openScreen('Ticket', TICKET);

    await waitFor(() => expect(push.shownNotifications).toEqual([]));
  });
});

describe("a thread's notifications", () => {
  test.each(THREADS)('are read once when its %s screen opens', async (routeName, thread) => {
    await openScreen(routeName, thread);

    await waitFor(() => expect(unreadCounts.current[WORKSPACE_ID]).toBe(1));
    expect(listReadThreads()).toEqual([thread]);
  });

  test('are read again when an event arrives', async () => {
    await openScreen('Ticket', TICKET);
    await waitFor(() => expect(unreadCounts.current[WORKSPACE_ID]).toBe(1));

    await receiveCount(2);

    await waitFor(() => expect(listReadThreads()).toEqual([TICKET, TICKET]));
  });

  test('stay unread until the app is unlocked', async () => {
    await lockApp();
    await openScreen('Ticket', TICKET);
    expect(listReadThreads()).toEqual([]);

    await act(async () => unlockApp());

    await waitFor(() => expect(listReadThreads()).toEqual([TICKET]));
  });

  test('stay unread until the app is in the foreground', async () => {
    await setAppState('background');
    await openScreen('Ticket', TICKET);
    expect(listReadThreads()).toEqual([]);

    await setAppState('active');

    await waitFor(() => expect(listReadThreads()).toEqual([TICKET]));
  });
});
