import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { useAuthEffects } from '../../../hooks/useAuthEffects';
import { addOutboxMessage } from '../../../store/chatOutboxStore';
import { createDraftKey, updateDraft } from '../../../store/draftStore';
import { useSessionStore } from '../../../store/sessionStore';
import { SERVER_URL, TOKEN, USER, WORKSPACE_ID } from '../../../test/account';
import { createErrorResponse, fakeApi, NETWORK_ERROR } from '../../../test/fakeApi';
import { pressButton } from '../../../test/forms';
import { renderWithProviders, setOffline } from '../../../test/render';
import SignOutRowGroup from './SignOutRowGroup';

const ROUTE = 'POST /auth/logout';
const PENDING_KEY = 'pending-sign-outs';
const PENDING_VALUE = JSON.stringify([{ serverUrl: SERVER_URL, token: TOKEN }]);
const SIGN_OUT_REQUEST = { baseURL: SERVER_URL, headers: { Authorization: `Bearer ${TOKEN}` } };

function SignOutWithEffects() {
  useAuthEffects();
  return <SignOutRowGroup />;
}

async function signOut(response) {
  fakeApi.on(ROUTE, response);
  const { services } = renderWithProviders(<SignOutWithEffects />);
  await pressButton('Sign out');
  await screen.findByText('Sign out of Covedesk?');
  await pressButton('Sign out');
  await waitFor(() => expect(fakeApi.getRequests(ROUTE)).toMatchObject([SIGN_OUT_REQUEST]));
  return services;
}

test('warns about unsent drafts before it signs out', async () => {
  const draftKey = createDraftKey({ userId: USER.id, workspaceId: WORKSPACE_ID, ticketId: 't1' });
  updateDraft(draftKey, { body: 'Your refund is on its way' });
  renderWithProviders(<SignOutRowGroup />);

  await pressButton('Sign out');

  expect(screen.getByText('You have 1 unsent draft. Signing out deletes it.')).toBeOnTheScreen();
  expect(useSessionStore.getState().token).toBe(TOKEN);
});

test("counts the user's unsent chat messages in the warning", async () => {
  addOutboxMessage({ idempotencyKey: 'key-1', userId: USER.id, status: 'failed' });
  addOutboxMessage({ idempotencyKey: 'key-2', userId: 'user-2', status: 'failed' });
  renderWithProviders(<SignOutRowGroup />);

  await pressButton('Sign out');

  expect(screen.getByText(/^You have 1 unsent draft/)).toBeOnTheScreen();
});

test.each([
  ['revokes the session', undefined],
  ['has already ended the session', createErrorResponse(401, 'session_revoked')],
])('keeps no token once the server %s', async (_description, response) => {
  const { secureStorage } = await signOut(response);

  await waitFor(async () => expect(await secureStorage.getItem(PENDING_KEY)).toBeNull());
});

test.each([
  ['offline', NETWORK_ERROR],
  ['after a server failure', createErrorResponse(500, 'internal_error')],
])('signs out %s and keeps only the address and token', async (_description, response) => {
  const { secureStorage } = await signOut(response);

  expect(useSessionStore.getState().token).toBeNull();
  expect(await secureStorage.getItem(PENDING_KEY)).toBe(PENDING_VALUE);
});

test('revokes the session when the connection returns', async () => {
  const { secureStorage } = await signOut(NETWORK_ERROR);
  fakeApi.on(ROUTE, undefined);

  await setOffline(false);

  await waitFor(async () => expect(await secureStorage.getItem(PENDING_KEY)).toBeNull());
});

test('revokes the session at the next start', async () => {
  const services = createFakeServices();
  await services.secureStorage.setItem(PENDING_KEY, PENDING_VALUE);

  renderWithProviders(<SignOutWithEffects />, { services, isSignedIn: false });

  await waitFor(() => expect(fakeApi.getRequests(ROUTE)).toMatchObject([SIGN_OUT_REQUEST]));
});
