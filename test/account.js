import { fakeApi } from './fakeApi';

export const SERVER_URL = 'https://support.covedesk.test';
export const TOKEN = 'token-1';
export const WORKSPACE_ID = 'workspace-1';

export const USER = {
  id: 'user-1',
  email: 'sam@northwind.example',
  displayName: 'Sam Rivera',
  locale: 'en',
  timezone: 'UTC',
  mfaEnabled: false,
};

export const MEMBERSHIP = {
  workspaceId: WORKSPACE_ID,
  workspaceName: 'Northwind Support',
  role: 'agent',
};

export const SESSION = { serverUrl: SERVER_URL, token: TOKEN, userId: USER.id };

/** Answers the account routes that the test has not set itself. */
export function serveAccount({ user = USER, memberships = [MEMBERSHIP] } = {}) {
  Object.entries({
    'GET /me': user,
    'PATCH /me': ({ body }) => ({ ...user, ...body }),
    'GET /me/memberships': { items: memberships, nextCursor: null },
  })
    .filter(([route]) => !fakeApi.hasRoute(route))
    .forEach(([route, responder]) => fakeApi.on(route, responder));
}
