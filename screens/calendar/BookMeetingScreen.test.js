import { screen, userEvent } from '@testing-library/react-native';

import { createBooking, serveSlots } from '../../test/bookingFixtures';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { renderScreen } from '../../test/render';
import { createCustomer } from '../../test/ticketFixtures';
import BookMeetingScreen from './BookMeetingScreen';

const SLOT = '2027-01-12T10:00:00Z';
const LAST_LINK = 'https://zoom.us/j/5550142';

async function fillForm() {
  renderScreen(BookMeetingScreen, { params: { customerId: 'customer-1' } });
  await userEvent.press(await screen.findByRole('radio', { name: '10:00 AM' }));
  await screen.findByDisplayValue(LAST_LINK);
}

function submitForm() {
  return userEvent.press(screen.getByRole('button', { name: 'Book Tue, Jan 12, 10:00 AM' }));
}

beforeEach(() => {
  fakeApi.on('GET /customers/customer-1', createCustomer());
  fakeApi.on('GET /bookings/defaults', { meetingUrl: LAST_LINK });
  fakeApi.on('POST /bookings', createBooking());
  serveSlots(SLOT, '2027-01-15T10:00:00Z');
});

test("books the prefilled customer with the agent's last link", async () => {
  await fillForm();

  await submitForm();

  await screen.findByText(/^Booked for/);
  expect(fakeApi.getRequests('POST /bookings')[0].body).toMatchObject({
    customerId: 'customer-1',
    startsAt: SLOT,
    meetingUrl: LAST_LINK,
  });
});

test('refuses a link that is not HTTPS', async () => {
  await fillForm();
  await userEvent.paste(screen.getByLabelText('Meeting link'), 'http://zoom.us/j/1');

  await submitForm();

  expect(await screen.findByText(/starts with https/)).toBeVisible();
  expect(fakeApi.getRequests('POST /bookings')).toEqual([]);
});

test('a retry repeats the idempotency key', async () => {
  fakeApi.on('POST /bookings', createErrorResponse(502, 'internal_error'));
  await fillForm();
  await submitForm();
  await screen.findByRole('button', { name: /^Book Tue/, busy: false });

  await submitForm();

  const [first, second] = fakeApi.getRequests('POST /bookings');
  expect(first.body.idempotencyKey).toEqual(expect.any(String));
  expect(second.body).toEqual(first.body);
});

test('opens on the first free day from the day that Calendar shows', async () => {
  renderScreen(BookMeetingScreen, { params: { day: '2027-01-14' } });

  expect(await screen.findByRole('radio', { name: 'Friday, January 15' })).toBeChecked();
});
