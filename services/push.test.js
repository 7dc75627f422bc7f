import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { fakeApi } from '../test/fakeApi';
import { push } from './push';

jest.mock('expo-application', () => ({ applicationId: 'com.covedesk.agent' }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const data = { workspaceId: 'workspace-1', ticketId: 'ticket-1' };
const content = { title: 'SLA at risk', body: '#4821', data };
const notification = { request: { identifier: 'push-1', content } };

beforeEach(() => jest.clearAllMocks());

test('registers the token under the given workspace', async () => {
  fakeApi.on('POST /push/tokens', undefined);

  await push.register('device-token', 'workspace-2');

  expect(fakeApi.getRequests()).toMatchObject([
    {
      body: { token: 'device-token', appId: 'com.covedesk.agent' },
      headers: { 'X-Workspace': 'workspace-2' },
    },
  ]);
});

test('unregisters through the server', async () => {
  fakeApi.on('DELETE /push/tokens', undefined);

  await push.unregister();

  expect(fakeApi.getRequests('DELETE /push/tokens')).toHaveLength(1);
});

test('returns the native device token', async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValueOnce({ data: 'device-token' });

  expect(await push.getToken()).toBe('device-token');
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('converts the permission %j to %s', async (response, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce(response);

  expect(await push.getPermission()).toBe(expected);
});

test('creates the channel before the permission prompt on Android only', async () => {
  let channelCountAtPrompt;
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
    channelCountAtPrompt = Notifications.setNotificationChannelAsync.mock.calls.length;
    return { status: 'granted' };
  });

  await push.requestPermission();

  expect(channelCountAtPrompt).toBe(Platform.select({ android: 1, ios: 0 }));
});

test('presents a notification without delay', async () => {
  await push.presentNotification({ id: 'push-1', ...content });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'push-1',
    content: { ...content, sound: true },
    trigger: Platform.select({ android: { channelId: 'default' }, ios: null }),
  });
});

test.each([true, false])('follows a receive handler that returns %s', async (shouldShow) => {
  const handler = jest.fn(() => shouldShow);
  push.onReceive(handler);
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  const behavior = await handleNotification(notification);

  expect(handler).toHaveBeenCalledWith(content);
  expect(behavior).toEqual({
    shouldShowBanner: shouldShow,
    shouldShowList: shouldShow,
    shouldPlaySound: shouldShow,
    shouldSetBadge: false,
  });
});

test('passes the data of a tap to the handler', () => {
  const handler = jest.fn();
  push.onTap(handler);

  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0]({ notification });

  expect(handler).toHaveBeenCalledWith(data);
});

test('consumes the tap that started the app', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification });

  push.onTap(handler);

  expect(handler).toHaveBeenCalledWith(data);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('dismisses only the matching notifications', async () => {
  const withoutData = { request: { identifier: 'push-2', content: { data: null } } };
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([notification, withoutData]);

  await push.dismissNotifications(({ ticketId }) => ticketId === 'ticket-1');

  expect(Notifications.dismissNotificationAsync.mock.calls).toEqual([['push-1']]);
});

test('sets the icon badge on iOS only', async () => {
  await push.setBadgeCount(0);

  expect(Notifications.setBadgeCountAsync.mock.calls).toEqual(
    Platform.select({ android: [], ios: [[0]] }),
  );
});
