import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { setOffline } from '../../../test/render';
import { createTicket } from '../../../test/ticketFixtures';
import { pressControl, renderTicketScreen, UPDATE_ROUTE } from '../../../test/ticketScreen';

const COLLEAGUE_TICKET = { assigneeId: 'user-2', assigneeName: 'Priya Nair' };

const getUpdateBodies = () => fakeApi.getRequests(UPDATE_ROUTE).map(({ body }) => body);

async function openProperties(options) {
  await renderTicketScreen(options);
  await pressControl('Properties');
}

test('saves only the changed fields in one request, and closes', async () => {
  await openProperties();
  await pressControl('Urgent', 'radio');
  await pressControl('Group: No group');
  await pressControl('Billing', 'radio');
  fireEvent.changeText(screen.getByLabelText('Tags'), 'VIP');

  await pressControl('Save 3 changes');

  await waitFor(() => expect(screen.queryByLabelText('Tags')).toBeNull());
  expect(getUpdateBodies()).toEqual([{ priority: 'urgent', groupId: 'group-1', tags: ['vip'] }]);
});

test('has nothing to save after an edit is reverted', async () => {
  await openProperties();

  await pressControl('Pending', 'radio');
  await pressControl('Open', 'radio');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('keeps what a colleague changes while the sheet is open', async () => {
  await openProperties();
  fireEvent.changeText(screen.getByLabelText('Tags'), 'vip');
  await fakeSocket.receive(
    'ticket:updated',
    createTicket({ priority: 'high', tags: ['fraud'], version: 2 }),
  );
  await screen.findByRole('button', { name: 'Remove fraud' });

  await pressControl('Save 1 change');

  await waitFor(() => expect(getUpdateBodies()).toEqual([{ tags: ['fraud', 'vip'] }]));
});

test('keeps the edits after a failed save', async () => {
  fakeApi.on(UPDATE_ROUTE, createErrorResponse(500, 'internal_error'));
  await openProperties();
  await pressControl('Urgent', 'radio');

  await pressControl('Save 1 change');

  expect(await screen.findByText(/The server ran into a problem/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Urgent' })).toBeChecked();
});

test('asks before it discards edits', async () => {
  await openProperties();
  await pressControl('Urgent', 'radio');

  await pressControl('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('does not let an agent reassign the ticket of a colleague', async () => {
  await openProperties({ ticket: COLLEAGUE_TICKET });

  expect(screen.queryByRole('button', { name: /^(Assignee|Group)/ })).toBeNull();
});

test('lets an admin reassign the ticket of a colleague', async () => {
  await openProperties({ ticket: COLLEAGUE_TICKET, role: 'admin' });
  await pressControl('Assignee: Priya Nair');
  await pressControl('Unassigned', 'radio');

  await pressControl('Save 1 change');

  await waitFor(() => expect(getUpdateBodies()).toEqual([{ assigneeId: null }]));
});

test('is read-only for a closed ticket', async () => {
  await openProperties({ ticket: { status: 'closed' } });

  expect(screen.getByRole('radio', { name: 'Urgent' })).toBeDisabled();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
});

test('is read-only while offline', async () => {
  await openProperties();
  await screen.findByText('Sam Rivera (you)');

  await setOffline(true);

  expect(screen.getByRole('radio', { name: 'Urgent' })).toBeDisabled();
});
