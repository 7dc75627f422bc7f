import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeSecureStorage } from '../dev/fakes/secureStorage';
import { SERVER_URL, SESSION, TOKEN } from '../test/account';
import {
  addSessionEndListener,
  endSession,
  persistSession,
  restoreSession,
  useSessionStore,
} from './sessionStore';

const secureStorage = createFakeSecureStorage();

async function runApp(action) {
  await restoreSession(secureStorage);
  const stopPersisting = persistSession(secureStorage);
  action();
  stopPersisting();
  useSessionStore.setState(useSessionStore.getInitialState());
}

beforeEach(() => runApp(() => useSessionStore.setState(SESSION)));

test('restores the session after a restart', async () => {
  await restoreSession(secureStorage);

  expect(useSessionStore.getState()).toMatchObject(SESSION);
});

test('discards the session of a previous install', async () => {
  await AsyncStorage.removeItem('installed');

  await restoreSession(secureStorage);

  expect(useSessionStore.getState().token).toBeNull();
});

test('restores the session when AsyncStorage is unreadable', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('database disk image is malformed'));

  await restoreSession(secureStorage);

  expect(useSessionStore.getState().token).toBe(TOKEN);
});

test('keeps only the server address after the session ends', async () => {
  await runApp(() => endSession('signed_out'));

  expect(JSON.parse(await secureStorage.getItem('session'))).toEqual({
    serverUrl: SERVER_URL,
    token: null,
    userId: null,
  });
});

test('tells a listener once which session ended and why', async () => {
  const listener = jest.fn();
  const removeListener = addSessionEndListener(listener);
  await restoreSession(secureStorage);

  endSession('session_expired');
  endSession('unauthenticated');
  removeListener();

  expect(listener.mock.calls).toEqual([[{ ...SESSION, reason: 'session_expired' }]]);
});
