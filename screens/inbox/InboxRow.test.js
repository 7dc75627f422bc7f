import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDraftKey, updateDraft } from '../../store/draftStore';
import { USER, WORKSPACE_ID } from '../../test/account';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { renderWithProviders } from '../../test/render';
import { createTicket } from '../../test/ticketFixtures';
import InboxRow from './InboxRow';

const PATCH_ROUTE = 'PATCH /tickets/ticket-1';

function renderRow(overrides, options) {
  fakeApi.on(PATCH_ROUTE, ({ body }) => createTicket(body));
  renderWithProviders(<InboxRow ticket={createTicket(overrides)} />, options);
  return screen.findByTestId('ticket-row');
}

function runAction(row, actionName) {
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

function getSentChanges() {
  return fakeApi.getRequests(PATCH_ROUTE).map(({ body }) => body);
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-05T10:00:00Z') });
});

afterEach(() => {
  jest.useRealTimers();
});

test('shows the five chip types and collapses tags past the second', async () => {
  const row = await renderRow({
    status: 'pending',
    priority: 'high',
    channel: 'web',
    groupName: 'Billing',
    tags: ['vip', 'tax', 'bug', 'api'],
  });

  expect(row).toHaveTextContent(/Pending.*High.*Web.*Billingviptax\+2$/);
});

test.each([
  ['2027-01-05T10:30:00Z', 'SLA 30m'],
  ['2027-01-05T10:00:20Z', 'SLA 1m'],
  ['2027-01-05T08:00:00Z', '2h overdue'],
])('at 10:00, slaDueAt %s shows "%s"', async (slaDueAt, expectedText) => {
  await renderRow({ slaDueAt });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('marks a ticket that has a draft', async () => {
  const draftKey = createDraftKey({
    userId: USER.id,
    workspaceId: WORKSPACE_ID,
    ticketId: 'ticket-1',
  });
  updateDraft(draftKey, { body: 'Hi Maya' });

  expect(await renderRow({ id: 'ticket-1' })).toHaveTextContent(/Draft/);
});

test('hides an SLA that is more than 30 minutes away', async () => {
  expect(await renderRow({ slaDueAt: '2027-01-05T10:31:00Z' })).not.toHaveTextContent(/SLA/);
});

test.each([
  { role: 'agent', ticket: { assigneeId: null }, expectedLabels: ['Take', 'Solve'] },
  { role: 'agent', ticket: { assigneeId: USER.id }, expectedLabels: ['Solve'] },
  { role: 'agent', ticket: { assigneeId: 'user-2' }, expectedLabels: ['Solve'] },
  { role: 'admin', ticket: { assigneeId: 'user-2' }, expectedLabels: ['Take', 'Solve'] },
  { role: 'admin', ticket: { status: 'closed' }, expectedLabels: [] },
])('an $role gets $expectedLabels for $ticket', async ({ role, ticket, expectedLabels }) => {
  const row = await renderRow(ticket, { role });

  expect(row.props.accessibilityActions.map(({ label }) => label)).toEqual(expectedLabels);
});

test('the Take action assigns the ticket to the user', async () => {
  runAction(await renderRow({ assigneeId: null }), 'take');

  expect(await screen.findByText('Ticket #4821 is yours')).toBeOnTheScreen();
  expect(getSentChanges()).toEqual([{ assigneeId: USER.id }]);
});

test('Undo restores the status after Solve', async () => {
  runAction(await renderRow({ status: 'pending' }), 'solve');

  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  await waitFor(() =>
    expect(getSentChanges()).toEqual([{ status: 'solved' }, { status: 'pending' }]),
  );
});

test('a refused action shows its reason', async () => {
  const row = await renderRow({ assigneeId: null });
  fakeApi.on(PATCH_ROUTE, createErrorResponse(403, 'reassign_forbidden'));

  runAction(row, 'take');

  expect(await screen.findByText(/Only an admin can reassign/)).toBeOnTheScreen();
});
