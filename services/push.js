import * as Application from 'expo-application';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { registerPushToken, unregisterPushToken } from '../api/push';
import i18n from '../i18n';

// Equal to `defaultChannel` in app.json, which gateway pushes use.
const CHANNEL_ID = 'default';

// Android needs the channel before the permission prompt, the token and any notification.
async function createChannel() {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('notifications:channelName'),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

// Before its first prompt, Android 13 reports the status "denied" with `canAskAgain`.
function convertPermission({ status, granted, canAskAgain }) {
  if (status === 'granted') {
    return 'granted';
  }
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

function getContent(notification) {
  const { title, body, data } = notification.request.content;
  return { title, body, data: data ?? {} };
}

/** The PushService. A notification's `data` is `{workspaceId, ticketId?, chatId?, customerId?}`. */
export const push = {
  register: (token, workspaceId) =>
    registerPushToken({ token, appId: Application.applicationId }, workspaceId),

  unregister: () => unregisterPushToken(),

  /**
   * Calls `handler({title, body, data})` for each notification that arrives while the app is open.
   * It is shown unless `handler` returns false. Returns the function that removes the handler.
   */
  onReceive(handler) {
    Notifications.setNotificationHandler({
      async handleNotification(notification) {
        const shouldShow = handler(getContent(notification)) !== false;
        return {
          shouldShowBanner: shouldShow,
          shouldShowList: shouldShow,
          // Android shows no banner without a sound.
          shouldPlaySound: shouldShow,
          shouldSetBadge: false,
        };
      },
    });
    return () => Notifications.setNotificationHandler(null);
  },

  /** Calls `handler(data)` for each tap, starting with one that no handler has received yet. */
  onTap(handler) {
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      handler(getContent(response.notification).data);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      handleResponse(lastResponse);
    }
    return () => subscription.remove();
  },

  /** @returns {Promise<'granted' | 'undetermined' | 'denied'>} */
  getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

  async requestPermission() {
    await createChannel();
    return convertPermission(await Notifications.requestPermissionsAsync());
  },

  /** Rejects in a build without push credentials. */
  async getToken() {
    await createChannel();
    const { data: token } = await Notifications.getDevicePushTokenAsync();
    return token;
  },

  async presentNotification({ id, title, body, data }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  /** Removes the shown notifications for which `matchesData(data)` is true. */
  async dismissNotifications(matchesData) {
    const notifications = await Notifications.getPresentedNotificationsAsync();
    await Promise.all(
      notifications
        .filter((notification) => matchesData(getContent(notification).data))
        .map(({ request }) => Notifications.dismissNotificationAsync(request.identifier)),
    );
  },

  // Android derives the badge from the shown notifications, and a count of 0 dismisses them all.
  async setBadgeCount(count) {
    if (Platform.OS === 'ios') {
      await Notifications.setBadgeCountAsync(count);
    }
  },
};
