import { onlineManager } from '@tanstack/react-query';

import { setSession, useSessionStore } from '../store/sessionStore';
import { selectWorkspace, useWorkspaceStore } from '../store/workspaceStore';
import { SERVER_URL, SESSION, TOKEN, WORKSPACE_ID } from '../test/account';
import { createErrorResponse, fakeApi, NETWORK_ERROR, TIMEOUT } from '../test/fakeApi';
import { apiClient } from './client';

const OTHER_SERVER_URL = 'https://other.covedesk.test';

/** Resolves with the response or the error. The request is in flight when this returns. */
function requestTickets(responder, requestConfig) {
  fakeApi.on('GET /tickets', responder);
  return apiClient.get('/tickets', requestConfig).catch((error) => error);
}

beforeEach(() => {
  useSessionStore.setState(SESSION);
  selectWorkspace(WORKSPACE_ID);
});

describe('request', () => {
  test('goes to the stored server with the token and the workspace', async () => {
    await requestTickets({});

    expect(fakeApi.getRequests()[0]).toMatchObject({
      baseURL: SERVER_URL,
      headers: { Authorization: `Bearer ${TOKEN}`, 'X-Workspace': WORKSPACE_ID },
    });
  });

  test('carries no credentials to another server', async () => {
    await requestTickets({}, { baseURL: OTHER_SERVER_URL });

    expect(Object.keys(fakeApi.getRequests()[0].headers)).toEqual(['Accept']);
  });
});

describe('error', () => {
  test('holds the status, code, field, details and retry time', async () => {
    const fields = { field: 'code', details: { triesLeft: 0 }, retryAfterSeconds: 300 };

    const error = await requestTickets(createErrorResponse(429, 'rate_limited', fields));

    expect(error).toMatchObject({ status: 429, code: 'rate_limited', ...fields });
  });

  test.each([
    ['timeout', TIMEOUT],
    ['network_error', NETWORK_ERROR],
  ])('without a response has the code %s', async (code, failure) => {
    expect(await requestTickets(failure)).toMatchObject({ code, isNetworkError: true });
  });
});

describe('session', () => {
  test.each(['session_revoked', 'session_expired', 'unauthenticated'])(
    'ends on 401 %s',
    async (code) => {
      await requestTickets(createErrorResponse(401, code));

      expect(useSessionStore.getState()).toMatchObject({ token: null, endReason: code });
    },
  );

  test.each([
    ['a wrong password', createErrorResponse(401, 'invalid_password')],
    ['a server error', createErrorResponse(500, 'internal_error')],
    ['a timeout', TIMEOUT],
  ])('survives %s', async (_description, failure) => {
    await requestTickets(failure);

    expect(useSessionStore.getState().token).toBe(TOKEN);
  });

  test('survives a 401 for a previous token', async () => {
    const request = requestTickets(createErrorResponse(401, 'session_revoked'));
    setSession({ token: 'token-2', userId: 'user-1' });
    await request;

    expect(useSessionStore.getState().token).toBe('token-2');
  });
});

describe('workspace', () => {
  test('is left on 403 not_a_member', async () => {
    await requestTickets(createErrorResponse(403, 'not_a_member'));

    expect(useWorkspaceStore.getState()).toEqual({ workspaceId: null, isAccessLost: true });
  });

  test('is kept on 403 not_a_member for the previous workspace', async () => {
    const request = requestTickets(createErrorResponse(403, 'not_a_member'));
    selectWorkspace('workspace-2');
    await request;

    expect(useWorkspaceStore.getState().workspaceId).toBe('workspace-2');
  });

  test('switch drops the late response to a read', async () => {
    const request = requestTickets({ items: [{ id: 'ticket-1' }] });
    selectWorkspace('workspace-2');

    expect(await request).toMatchObject({ code: 'canceled' });
  });

  test('switch keeps the late response to a write', async () => {
    fakeApi.on('POST /tickets', { id: 'ticket-1' });
    const request = apiClient.post('/tickets', {});
    selectWorkspace('workspace-2');

    expect((await request).data).toEqual({ id: 'ticket-1' });
  });
});

describe('offline state', () => {
  test('starts with a timeout', async () => {
    await requestTickets(TIMEOUT);

    expect(onlineManager.isOnline()).toBe(false);
  });

  test('ends with the next response', async () => {
    await requestTickets(TIMEOUT);
    await requestTickets({});

    expect(onlineManager.isOnline()).toBe(true);
  });

  test('does not end with the response to an earlier request', async () => {
    const failingRequest = requestTickets(NETWORK_ERROR);
    fakeApi.on('GET /me', () => failingRequest.then(() => ({})));

    await apiClient.get('/me');

    expect(onlineManager.isOnline()).toBe(false);
  });

  test('ignores another server that does not answer', async () => {
    await requestTickets(NETWORK_ERROR, { baseURL: OTHER_SERVER_URL });

    expect(onlineManager.isOnline()).toBe(true);
  });
});
