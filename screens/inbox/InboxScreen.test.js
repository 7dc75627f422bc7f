import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi, TIMEOUT } from '../../test/fakeApi';
import { getCurrentRoute, renderScreen } from '../../test/render';
import { createPage, createTicket } from '../../test/ticketFixtures';
import InboxScreen from './InboxScreen';

const FIRST_PAGE = createPage([createTicket({ id: 'ticket-1', subject: 'First page' })], {
  nextCursor: 'cursor-2',
  counts: { mine: 30, unassigned: 8, all: 214 },
});
const SECOND_PAGE = createPage([createTicket({ id: 'ticket-2', subject: 'Second page' })]);

async function renderPagedInbox() {
  fakeApi.on('GET /tickets', ({ params }) => (params.cursor ? SECOND_PAGE : FIRST_PAGE));
  renderScreen(InboxScreen);
  await screen.findByText('First page');
}

function scrollToEnd() {
  fireEvent(screen.getByTestId('inbox-list'), 'endReached');
}

function pullToRefresh() {
  return act(() => screen.getByTestId('inbox-list').props.refreshControl.props.onRefresh());
}

function getRequestedValues(parameterName) {
  return fakeApi.getRequests('GET /tickets').map(({ params }) => params[parameterName]);
}

afterEach(() => {
  jest.useRealTimers();
});

test('loads Mine and every segment count with one request', async () => {
  await renderPagedInbox();

  expect(await screen.findByRole('tab', { name: /Unassigned/ })).toHaveTextContent('Unassigned8');
  expect(getRequestedValues('filter')).toEqual(['mine']);
});

test('requests the selected segment', async () => {
  await renderPagedInbox();

  fireEvent.press(screen.getByRole('tab', { name: /Unassigned/ }));

  await screen.findByText('First page');
  expect(getRequestedValues('filter')).toEqual(['mine', 'unassigned']);
});

test('shows the assignee of a row only under All', async () => {
  const ticket = createTicket({ assigneeId: 'other-user', assigneeName: 'Hana Sato' });
  fakeApi.on('GET /tickets', createPage([ticket]));
  renderScreen(InboxScreen);
  await screen.findByText(ticket.subject);
  expect(screen.queryByText('HS', { includeHiddenElements: true })).not.toBeOnTheScreen();

  fireEvent.press(screen.getByRole('tab', { name: /All/ }));

  expect(await screen.findByRole('button', { name: /Assignee.*Hana Sato/ })).toBeOnTheScreen();
  expect(screen.getByText('HS', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('opens a ticket from its row', async () => {
  await renderPagedInbox();

  fireEvent.press(screen.getByText('First page'));

  expect(getCurrentRoute()).toEqual({ name: 'Ticket', params: { ticketId: 'ticket-1' } });
});

test('appends the next page at the end of the list', async () => {
  await renderPagedInbox();

  scrollToEnd();

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
  expect(screen.getByText('First page')).toBeOnTheScreen();
});

test('retries a failed next page', async () => {
  await renderPagedInbox();
  fakeApi.on('GET /tickets', createErrorResponse(500, 'internal_error'));
  scrollToEnd();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  fakeApi.on('GET /tickets', SECOND_PAGE);

  fireEvent.press(retryButton);

  expect(await screen.findByText('Second page')).toBeOnTheScreen();
});

test('pull-to-refresh reloads only the first page', async () => {
  await renderPagedInbox();
  scrollToEnd();
  await screen.findByText('Second page');

  await pullToRefresh();

  await waitFor(() => expect(screen.queryByText('Second page')).not.toBeOnTheScreen());
  expect(getRequestedValues('cursor')).toEqual([undefined, 'cursor-2', undefined]);
});

test('sends one search request 300 ms after the last keystroke', async () => {
  jest.useFakeTimers();
  await renderPagedInbox();

  for (const text of ['re', 'refu', ' refund ']) {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
    await act(() => jest.advanceTimersByTimeAsync(299));
  }
  expect(getRequestedValues('q')).toEqual([undefined]);
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect(getRequestedValues('q')).toEqual([undefined, 'refund']);
});

test('offers to search all tickets when a segment has no match', async () => {
  fakeApi.on('GET /tickets', ({ params }) =>
    params.filter === 'all' ? FIRST_PAGE : createPage([]),
  );
  renderScreen(InboxScreen);
  fireEvent.changeText(screen.getByRole('searchbox'), 'first');

  fireEvent.press(await screen.findByRole('button', { name: 'Search all tickets' }));

  expect(await screen.findByText('First page')).toBeOnTheScreen();
});

test('names the segment in which a search has no match', async () => {
  fakeApi.on('GET /tickets', createPage([]));
  renderScreen(InboxScreen);

  fireEvent.changeText(screen.getByRole('searchbox'), 'refund');

  expect(await screen.findByText('Nothing in “Mine” matches “refund”.')).toBeOnTheScreen();
});

test('shows skeletons, then the empty state', async () => {
  fakeApi.on('GET /tickets', createPage([]));

  renderScreen(InboxScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(await screen.findByText('No tickets here')).toBeOnTheScreen();
});

test('shows the permission message and Retry for a 403', async () => {
  fakeApi.on('GET /tickets', createErrorResponse(403, 'forbidden'));

  renderScreen(InboxScreen);

  expect(await screen.findByText(/You don’t have permission/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('keeps the rows, read-only, under the Offline banner after a timeout', async () => {
  await renderPagedInbox();
  fakeApi.on('GET /tickets', TIMEOUT);

  await pullToRefresh();

  expect(await screen.findByText(/Showing tickets from/)).toBeOnTheScreen();
  expect(screen.getByTestId('ticket-row')).toHaveProp('accessibilityActions', []);
  expect(screen.queryByRole('button', { name: 'New ticket' })).not.toBeOnTheScreen();
});
