import { fireEvent, screen } from '@testing-library/react-native';

import { BOOKING_TEST_TIME, createBooking } from '../../test/bookingFixtures';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { getCurrentRoute, renderScreen, setOffline } from '../../test/render';
import { createCustomer, createPage, createTicket } from '../../test/ticketFixtures';
import CustomerScreen from './CustomerScreen';

const PATCH_ROUTE = 'PATCH /customers/customer-1';
const BOOKINGS_ROUTE = 'GET /bookings/upcoming';

async function renderCustomer(bookingsResponse = createPage([])) {
  fakeApi.on(BOOKINGS_ROUTE, bookingsResponse);
  fakeApi.on('GET /customers/customer-1', createCustomer({ ticketCount: 2 }));
  fakeApi.on('GET /customers/customer-1/tickets', ({ params }) =>
    params.cursor
      ? createPage([createTicket({ id: 'older', subject: 'Older ticket' })])
      : createPage([createTicket({ subject: 'Newer ticket' })], { nextCursor: 'cursor-2' }),
  );
  const view = renderScreen(CustomerScreen, { params: { customerId: 'customer-1' } });
  await screen.findByText('Newer ticket');
  return view;
}

async function submitEdit(valueByLabel) {
  fireEvent.press(screen.getByRole('button', { name: 'Edit' }));
  Object.entries(valueByLabel).forEach(([label, value]) =>
    fireEvent.changeText(screen.getByLabelText(label), value),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Save', disabled: false }));
}

test('pages through the ticket history', async () => {
  await renderCustomer();

  fireEvent(screen.getByTestId('customer-history'), 'endReached');

  expect(await screen.findByText('Older ticket')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: '2 tickets' })).toBeOnTheScreen();
});

test.each([
  ['maya@brightline.example', 'mailto:maya@brightline.example'],
  ['+1 415 555 0142', 'tel:+14155550142'],
])('tapping %s opens %s', async (text, expectedUrl) => {
  const { services } = await renderCustomer();

  fireEvent.press(screen.getByText(text));

  expect(services.links.openedUrls).toEqual([expectedUrl]);
});

test.each([
  ['New ticket', 'NewTicket'],
  ['Book meeting', 'BookMeeting'],
])('%s opens %s for this customer', async (name, expectedRouteName) => {
  await renderCustomer();

  fireEvent.press(screen.getByRole('button', { name }));

  expect(getCurrentRoute()).toEqual({
    name: expectedRouteName,
    params: { customerId: 'customer-1' },
  });
});

test.each(['Edit', 'New ticket', 'Book meeting'])('disables %s while offline', async (name) => {
  await renderCustomer();

  await setOffline(true);

  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('an edit sends only the changed fields', async () => {
  await renderCustomer();
  fakeApi.on(PATCH_ROUTE, ({ body }) => createCustomer(body));

  await submitEdit({ Name: 'Maya Adeyemi', Phone: '' });

  expect(await screen.findByRole('heading', { name: 'Maya Adeyemi' })).toBeOnTheScreen();
  expect(fakeApi.getRequests(PATCH_ROUTE)[0].body).toEqual({ name: 'Maya Adeyemi', phone: null });
});

test('a refused phone number keeps the input and shows the reason', async () => {
  await renderCustomer();
  fakeApi.on(PATCH_ROUTE, createErrorResponse(400, 'invalid_phone', { field: 'phone' }));

  await submitEdit({ Phone: 'ask reception' });

  expect(await screen.findByText(/Enter a phone number with digits/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('ask reception');
});

describe('upcoming meetings', () => {
  const THURSDAY_BOOKING = createBooking({ startsAt: '2027-01-14T13:00:00Z' });

  beforeEach(() => jest.useFakeTimers({ now: BOOKING_TEST_TIME }));
  afterEach(() => jest.useRealTimers());

  test('a meeting opens Calendar on its day', async () => {
    await renderCustomer(createPage([THURSDAY_BOOKING]));

    fireEvent.press(await screen.findByRole('button', { name: /Thu, Jan 14/ }));

    expect(getCurrentRoute()).toEqual({
      name: 'Tabs',
      params: { screen: 'Calendar', params: { day: '2027-01-14' } },
    });
  });

  test('a meeting that has ended is not listed', async () => {
    const endedBooking = createBooking({ id: 'ended', startsAt: '2027-01-12T09:00:00Z' });

    await renderCustomer(createPage([endedBooking, THURSDAY_BOOKING]));

    await screen.findByText('Thu, Jan 14');
    expect(screen.queryByText('Tue, Jan 12')).toBeNull();
  });

  test('Retry loads them after a failure', async () => {
    await renderCustomer(createErrorResponse(429, 'rate_limited'));
    await screen.findByText('Your meetings couldn’t be loaded.');
    fakeApi.on(BOOKINGS_ROUTE, createPage([THURSDAY_BOOKING]));

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByText('Thu, Jan 14')).toBeOnTheScreen();
  });
});
