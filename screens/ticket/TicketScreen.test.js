import { screen, waitFor } from '@testing-library/react-native';

import { USER } from '../../test/account';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { getCurrentRoute, setOffline } from '../../test/render';
import { createPage, createTicket } from '../../test/ticketFixtures';
import {
  createMessage,
  getSendButton,
  holdResponse,
  LIST_ROUTE,
  mountTicketScreen,
  pressControl,
  renderTicketScreen,
  typeText,
  UPDATE_ROUTE,
} from '../../test/ticketScreen';

test('shows the subject, requester, chips and SLA in the header', async () => {
  const slaDueAt = new Date(Date.now() + 18.5 * 60_000).toISOString();
  await renderTicketScreen({ ticket: { priority: 'urgent', groupName: 'Billing', slaDueAt } });

  [
    'Charged twice for January',
    'Maya Okafor · #4821',
    'Open',
    'Urgent',
    'You',
    'Billing',
    /^SLA 1[89]m$/,
  ].forEach((text) => expect(screen.getByText(text)).toBeOnTheScreen());
});

test('opens an unread ticket with three requests', async () => {
  await renderTicketScreen({ ticket: { isUnread: true } });

  await waitFor(() =>
    expect(fakeApi.getRequests().map(({ route }) => route)).toEqual([
      'GET /tickets/ticket-1',
      LIST_ROUTE,
      'POST /tickets/ticket-1/read',
    ]),
  );
});

test('keeps an update that arrives before an older response', async () => {
  const sendResponse = holdResponse('GET /tickets/ticket-1');
  mountTicketScreen();
  await fakeSocket.receive('ticket:updated', createTicket({ priority: 'urgent', version: 2 }));

  await sendResponse(createTicket({ priority: 'normal', version: 1 }));

  expect(await screen.findByText('Urgent')).toBeOnTheScreen();
});

test('opens the customer from the header', async () => {
  await renderTicketScreen();

  await pressControl(/Charged twice for January/);

  expect(getCurrentRoute()).toEqual({ name: 'Customer', params: { customerId: 'customer-1' } });
});

test('takes an unassigned ticket', async () => {
  await renderTicketScreen({ ticket: { assigneeId: null, assigneeName: null } });

  await pressControl('Take');

  expect(await screen.findByText('You')).toBeOnTheScreen();
  expect(fakeApi.getRequests(UPDATE_ROUTE)[0].body).toEqual({ assigneeId: USER.id });
});

test('says that a missing ticket was not found', async () => {
  fakeApi.on('GET /tickets/ticket-1', createErrorResponse(404, 'not_found'));

  mountTicketScreen();

  expect(await screen.findByText(/We couldn’t find this/)).toBeOnTheScreen();
});

test('loads the thread again on Retry', async () => {
  fakeApi.on(LIST_ROUTE, createErrorResponse(500, 'internal_error'));
  mountTicketScreen();
  await screen.findByRole('button', { name: 'Retry' });
  fakeApi.on(LIST_ROUTE, createPage([createMessage()]));

  await pressControl('Retry');

  expect(await screen.findByText('I was charged twice.')).toBeOnTheScreen();
});

test('sends nothing before the thread has loaded', async () => {
  fakeApi.on(LIST_ROUTE, createErrorResponse(500, 'internal_error'));
  mountTicketScreen();
  await screen.findByRole('button', { name: 'Retry' });

  typeText('Refunded.');

  expect(getSendButton()).toBeDisabled();
});

test('keeps the thread readable under the Offline banner', async () => {
  await renderTicketScreen();

  await setOffline(true);

  expect(screen.getByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('I was charged twice.')).toBeOnTheScreen();
});

describe('a closed ticket', () => {
  test('has no input', async () => {
    await renderTicketScreen({ ticket: { status: 'closed' } });

    expect(screen.getByText('This ticket is closed')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Public reply')).toBeNull();
  });

  test('offers a follow-up ticket for the same customer', async () => {
    await renderTicketScreen({ ticket: { status: 'closed' } });

    await pressControl('Create follow-up ticket');

    expect(getCurrentRoute()).toEqual({
      name: 'NewTicket',
      params: { customerId: 'customer-1', followUpTicketId: 'ticket-1' },
    });
  });

  test('still shows the text that was typed before it closed', async () => {
    await renderTicketScreen();
    typeText('One more thing.');

    await fakeSocket.receive('ticket:updated', createTicket({ status: 'closed', version: 2 }));
    await pressControl('Your unsent reply');

    expect(screen.getByText('One more thing.')).toBeOnTheScreen();
  });
});
