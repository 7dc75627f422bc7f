import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { registerPushToken, unregisterPushToken } from '../../api/push';

const TOKEN_KEY = 'fake-push-token';

// As on a phone, the token survives a restart.
async function loadToken() {
  const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? `preview-${randomUUID()}`;
  await AsyncStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Records registrations and shown notifications. It registers with the server, like the real one. */
export function createFakePush() {
  let receiveHandler = null;
  let tapHandler = null;

  const push = {
    permission: 'granted',
    /** The user's answer to the permission prompt. */
    promptResult: 'granted',
    canGetToken: true,
    /** The `data` of a tap that no handler has received, such as the tap that started the app. */
    pendingTap: null,
    registrations: [],
    unregisterCount: 0,
    shownNotifications: [],
    badgeCount: 0,

    async register(token, workspaceId) {
      await registerPushToken({ token }, workspaceId);
      push.registrations.push({ token, workspaceId });
    },
    async unregister() {
      await unregisterPushToken();
      push.unregisterCount += 1;
    },
    onReceive(handler) {
      receiveHandler = handler;
      return () => {
        receiveHandler = null;
      };
    },
    onTap(handler) {
      tapHandler = handler;
      if (push.pendingTap) {
        push.tapNotification(push.pendingTap);
      }
      return () => {
        tapHandler = null;
      };
    },
    getPermission: async () => push.permission,
    async requestPermission() {
      if (push.permission === 'undetermined') {
        push.permission = push.promptResult;
      }
      return push.permission;
    },
    async getToken() {
      if (!push.canGetToken) {
        throw new Error('E_REGISTRATION_FAILED: the build has no push credentials');
      }
      return loadToken();
    },
    presentNotification: async (notification) => push.emitNotification(notification),
    async dismissNotifications(matchesData) {
      push.shownNotifications = push.shownNotifications.filter(({ data }) => !matchesData(data));
    },
    async setBadgeCount(count) {
      push.badgeCount = count;
    },

    /** Delivers a notification as the phone's push service would. */
    emitNotification({ title, body, data = {} }) {
      const notification = { title, body, data };
      if (push.permission === 'granted' && receiveHandler?.(notification) !== false) {
        push.shownNotifications.push(notification);
        push.displayBanner?.(notification);
      }
    },
    tapNotification(data) {
      push.pendingTap = tapHandler ? null : data;
      tapHandler?.(data);
    },
  };
  return push;
}
