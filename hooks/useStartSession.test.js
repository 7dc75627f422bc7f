import { act } from '@testing-library/react-native';

import { useSessionStore } from '../store/sessionStore';
import { useWorkspaceStore } from '../store/workspaceStore';
import { MEMBERSHIP, serveAccount, TOKEN, USER, WORKSPACE_ID } from '../test/account';
import { fakeApi, TIMEOUT } from '../test/fakeApi';
import { renderHookWithProviders } from '../test/render';
import { useStartSession } from './useStartSession';

async function startSession(memberships) {
  serveAccount({ memberships });
  const { result } = renderHookWithProviders(useStartSession, { isSignedIn: false });
  return act(() => result.current(TOKEN).catch((error) => error));
}

test('stores the token and the user id', async () => {
  await startSession([MEMBERSHIP]);

  expect(useSessionStore.getState()).toMatchObject({ token: TOKEN, userId: USER.id });
});

test('selects the only workspace', async () => {
  await startSession([MEMBERSHIP]);

  expect(useWorkspaceStore.getState().workspaceId).toBe(WORKSPACE_ID);
});

test('selects none of several workspaces', async () => {
  await startSession([MEMBERSHIP, { ...MEMBERSHIP, workspaceId: 'workspace-2' }]);

  expect(useWorkspaceStore.getState().workspaceId).toBeNull();
});

test('rejects and stays signed out if the account does not load', async () => {
  fakeApi.on('GET /me', TIMEOUT);

  const error = await startSession([MEMBERSHIP]);

  expect(error.code).toBe('timeout');
  expect(useSessionStore.getState().token).toBeNull();
});
