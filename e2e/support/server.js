import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { SERVER_URL } from './environment';

/** Returns a JSON client for `user`, or an anonymous one. A status outside 2xx throws. */
export function createApi(user) {
  const credentials = user && {
    Authorization: `Bearer ${user.token}`,
    ...(user.workspaceId && { 'X-Workspace': user.workspaceId }),
  };

  const createMethod = (method) => async (path, body) => {
    const response = await fetch(SERVER_URL + path, {
      method,
      headers: { ...credentials, ...(body && { 'Content-Type': 'application/json' }) },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  };

  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

/** Creates an isolated, always-open workspace. Each of its users also gets `workspaceId`. */
export async function createWorkspace() {
  const workspace = await createApi().post('/dev/workspaces');
  const { workspaceId, admin, agent, secondAgent } = workspace;
  return {
    ...workspace,
    admin: { ...admin, workspaceId },
    agent: { ...agent, workspaceId },
    secondAgent: { ...secondAgent, workspaceId },
  };
}

/** Starts a new session for an account without two-factor. `workspaceIds` are its memberships. */
export async function createSession({ email, password }, deviceName = 'Preview phone') {
  const { token } = await createApi().post('/auth/login', {
    email,
    password,
    deviceName,
    platform: 'ios',
  });
  const api = createApi({ token });
  const [user, memberships] = await Promise.all([api.get('/me'), api.get('/me/memberships')]);
  const workspaceIds = memberships.items.map(({ workspaceId }) => workspaceId);
  return { ...user, password, token, workspaceIds, workspaceId: workspaceIds[0] };
}

/** Creates a customer and their ticket, assigned to `user`. */
export async function createAssignedTicket(user, ticketFields) {
  const api = createApi(user);
  const customer = await api.post('/customers', {
    name: 'Maya Okafor',
    email: `maya.${randomUUID()}@customer.example`,
  });
  const ticket = await api.post('/tickets', {
    requesterId: customer.id,
    subject: 'Charged twice for January',
    body: 'We are looking into the second charge.',
    idempotencyKey: randomUUID(),
    ...ticketFields,
  });
  return api.patch(`/tickets/${ticket.id}`, { assigneeId: user.id });
}

export async function listEmails(recipient) {
  const { items } = await createApi().get('/dev/emails');
  return items.filter(({ to }) => to.includes(recipient));
}

/** Resolves with the email to `recipient` whose subject or text matches a string or RegExp. */
export async function waitForEmail(recipient, pattern = '') {
  const matchesPattern = (text) =>
    pattern instanceof RegExp ? pattern.test(text) : text.includes(pattern);
  const findEmail = async () =>
    (await listEmails(recipient)).find(({ subject, text }) =>
      matchesPattern(`${subject}\n${text}`),
    );

  await expect.poll(findEmail, `an email to ${recipient} matching ${pattern}`).toBeDefined();
  return findEmail();
}

export async function listPushes() {
  const { items } = await createApi().get('/dev/pushes');
  return items;
}
