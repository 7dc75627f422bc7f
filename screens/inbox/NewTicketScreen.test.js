import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { USER } from '../../test/account';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { getCurrentRoute, renderScreen, setOffline } from '../../test/render';
import { createCustomer, createTicket, serveDirectory } from '../../test/ticketFixtures';
import NewTicketScreen from './NewTicketScreen';

async function renderFilledForm() {
  renderScreen(NewTicketScreen, { params: { customerId: 'customer-1' } });
  fireEvent.changeText(await screen.findByLabelText('Subject'), ' Invoice copy ');
  fireEvent.changeText(screen.getByLabelText('First message'), 'Asked by phone.');
  await screen.findByText('Sam Rivera (you)');
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function submitForm() {
  pressButton('Create ticket');
  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Ticket', params: { ticketId: 'created' } }),
  );
  return fakeApi.getRequests('POST /tickets').map(({ body }) => body);
}

async function failSubmission(response, messagePattern) {
  fakeApi.on('POST /tickets', response);
  pressButton('Create ticket');
  await screen.findByText(messagePattern);
  fakeApi.on('POST /tickets', createTicket({ id: 'created' }));
}

beforeEach(() => {
  serveDirectory();
  fakeApi.on('GET /customers/customer-1', createCustomer());
  fakeApi.on('POST /tickets', createTicket({ id: 'created' }));
});

test('by default creates a note for the prefilled requester, assigned to the user', async () => {
  await renderFilledForm();

  expect(await submitForm()).toMatchObject([
    {
      requesterId: 'customer-1',
      subject: 'Invoice copy',
      body: 'Asked by phone.',
      isInternal: true,
      assigneeId: USER.id,
    },
  ]);
});

test('sends the chosen audience, priority, group and tags', async () => {
  await renderFilledForm();

  fireEvent.press(screen.getByRole('tab', { name: 'Public' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Urgent' }));
  pressButton('Group: No group');
  fireEvent.press(await screen.findByRole('radio', { name: 'Billing' }));
  fireEvent.changeText(screen.getByLabelText('Tags'), 'VIP');

  expect(await submitForm()).toMatchObject([
    { isInternal: false, priority: 'urgent', groupId: 'group-1', tags: ['vip'] },
  ]);
});

test('prefills a follow-up from the closed ticket', async () => {
  fakeApi.on(
    'GET /tickets/closed',
    createTicket({ id: 'closed', status: 'closed', subject: 'Refund', tags: ['vip'] }),
  );
  renderScreen(NewTicketScreen, { params: { followUpTicketId: 'closed' } });

  fireEvent.changeText(await screen.findByLabelText('First message'), 'It happened again.');

  expect(await submitForm()).toMatchObject([
    { followUpOfTicketId: 'closed', requesterId: 'customer-1', subject: 'Refund', tags: ['vip'] },
  ]);
});

test('names each missing field', async () => {
  renderScreen(NewTicketScreen);

  pressButton('Create ticket');

  expect(await screen.findByText('Choose who this ticket is for.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a subject.')).toBeOnTheScreen();
  expect(screen.getByText('Write a first message.')).toBeOnTheScreen();
});

test('refuses a subject of 201 characters', async () => {
  await renderFilledForm();
  fireEvent.changeText(screen.getByLabelText('Subject'), 'a'.repeat(201));

  pressButton('Create ticket');

  expect(await screen.findByText('Too long. The character limit is 200.')).toBeOnTheScreen();
});

test('a second tap sends no second request', async () => {
  await renderFilledForm();

  pressButton('Create ticket');

  expect(await submitForm()).toHaveLength(1);
});

test('a retry repeats the input and the idempotency key', async () => {
  await renderFilledForm();
  await failSubmission(createErrorResponse(500, 'internal_error'), /ran into a problem/);

  const [firstBody, secondBody] = await submitForm();

  expect(secondBody).toEqual(firstBody);
});

test('takes a new idempotency key after the server reports a reused one', async () => {
  await renderFilledForm();
  await failSubmission(
    createErrorResponse(409, 'idempotency_key_reused'),
    /already created this ticket/,
  );

  const [firstBody, secondBody] = await submitForm();

  expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});

test('disables Create ticket while offline', async () => {
  await renderFilledForm();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Create ticket' })).toBeDisabled();
});

test('Keep editing keeps the typed text after Back', async () => {
  await renderFilledForm();

  pressButton('Back');
  pressButton('Keep editing');

  expect(screen.getByLabelText('First message')).toHaveDisplayValue('Asked by phone.');
});

test('Discard leaves the screen after Back', async () => {
  await renderFilledForm();

  pressButton('Back');
  pressButton('Discard');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
});
