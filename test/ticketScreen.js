import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useFileCleanup } from '../hooks/useFileCleanup';
import { useInboxEffects } from '../hooks/useInboxEffects';
import { useThreadEffects } from '../hooks/useThreadEffects';
import TicketScreen from '../screens/ticket/TicketScreen';
import { createDraftKey, updateDraft } from '../store/draftStore';
import { USER, WORKSPACE_ID } from './account';
import { fakeApi } from './fakeApi';
import { renderScreen } from './render';
import { createPage, createTicket, serveDirectory } from './ticketFixtures';

export const DRAFT_KEY = createDraftKey({
  userId: USER.id,
  workspaceId: WORKSPACE_ID,
  ticketId: 'ticket-1',
});
export const LIST_ROUTE = 'GET /tickets/ticket-1/messages';
export const SEND_ROUTE = 'POST /tickets/ticket-1/messages';
export const UPDATE_ROUTE = 'PATCH /tickets/ticket-1';
export const UPLOAD_ROUTE = 'POST /attachments';

export function createMessage(overrides) {
  return {
    id: 'message-1',
    ticketId: 'ticket-1',
    kind: 'message',
    authorType: 'customer',
    authorId: 'customer-1',
    authorName: 'Maya Okafor',
    body: 'I was charged twice.',
    isInternal: false,
    attachments: [],
    createdAt: '2027-01-05T09:12:00Z',
    ...overrides,
  };
}

export function createAttachment(overrides) {
  return {
    id: 'attachment-1',
    url: 'https://support.covedesk.test/signed',
    name: 'invoice.pdf',
    mime: 'application/pdf',
    sizeBytes: 2000,
    ...overrides,
  };
}

/** Returns the message that the server stores for the body of a send request. */
export function createSentMessage({ body, isInternal, idempotencyKey, attachmentIds = [] }) {
  return createMessage({
    id: `message-${idempotencyKey}`,
    authorType: 'agent',
    authorId: USER.id,
    attachments: attachmentIds.map((id) => createAttachment({ id })),
    deliveryStatus: isInternal ? undefined : 'sending',
    body,
    isInternal,
    idempotencyKey,
  });
}

/** Keeps the request to `route` open until the returned function is called with its response. */
export function holdResponse(route) {
  let resolveResponse;
  const response = new Promise((resolve) => {
    resolveResponse = resolve;
  });
  fakeApi.on(route, () => response);
  return (body) => act(async () => resolveResponse(body));
}

export function saveDraft(fields) {
  updateDraft(DRAFT_KEY, fields);
}

function TicketScreenWithEffects(screenProps) {
  useFileCleanup();
  useInboxEffects();
  useThreadEffects();
  return <TicketScreen {...screenProps} />;
}

/** Answers the routes that the test has not set itself, and does not wait for them. */
export function mountTicketScreen({ ticket, messages = [createMessage()], ...options } = {}) {
  serveDirectory();
  Object.entries({
    'GET /tickets/ticket-1': createTicket(ticket),
    'POST /tickets/ticket-1/read': undefined,
    [LIST_ROUTE]: createPage(messages),
    [SEND_ROUTE]: ({ body }) => createSentMessage(body),
    [UPDATE_ROUTE]: ({ body }) => createTicket({ ...ticket, ...body, version: 9 }),
    [UPLOAD_ROUTE]: createAttachment(),
  })
    .filter(([route]) => !fakeApi.hasRoute(route))
    .forEach(([route, responder]) => fakeApi.on(route, responder));
  return renderScreen(TicketScreenWithEffects, {
    params: { ticketId: 'ticket-1' },
    routeNames: ['ImageViewer'],
    ...options,
  });
}

export async function renderTicketScreen(options) {
  const result = mountTicketScreen(options);
  await screen.findByTestId('message-list');
  return result;
}

export const getInput = () => screen.getByLabelText(/^(Public reply|Internal note)$/);
export const getSendButton = () => screen.getByRole('button', { name: /^Send (reply|note)$/ });
export const getSentBodies = () => fakeApi.getRequests(SEND_ROUTE).map(({ body }) => body);

export function typeText(text) {
  fireEvent.changeText(getInput(), text);
}

export async function pressControl(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Presses Send and resolves with the body of its first request. */
export async function pressSend() {
  const requestIndex = getSentBodies().length;
  await pressControl(/^Send (reply|note)$/);
  await waitFor(() => expect(getSentBodies().length).toBeGreaterThan(requestIndex));
  return getSentBodies()[requestIndex];
}

export function waitForInputValue(value) {
  return waitFor(() => expect(getInput()).toHaveDisplayValue(value));
}
