import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes';
import { useCalendarEffects } from '../../hooks/useCalendarEffects';
import { setAppState } from '../../test/appState';
import { BOOKING_TEST_TIME, createBooking, serveBookings } from '../../test/bookingFixtures';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { getCurrentRoute, renderScreen, setOffline } from '../../test/render';
import CalendarScreen from './CalendarScreen';

const THURSDAY_BOOKING = createBooking({ id: 'booking-2', startsAt: '2027-01-14T11:30:00Z' });

beforeEach(() => {
  jest.useFakeTimers({ now: BOOKING_TEST_TIME });
  serveBookings(createBooking(), THURSDAY_BOOKING);
});

test("opens on today's meetings with their time, link and status", async () => {
  renderScreen(CalendarScreen);

  expect(await screen.findByText('10:00 – 10:30 AM')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  expect(screen.getByText(/zoom.us\/j\/5550142/)).toBeVisible();
  expect(screen.getByText('Scheduled')).toBeVisible();
});

test('marks the days that have meetings', async () => {
  renderScreen(CalendarScreen);

  expect(await screen.findByRole('radio', { name: /January 14.*1 meeting/ })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Wednesday, January 13' })).toBeVisible();
});

test('the next meeting is neither an ended nor a cancelled one', async () => {
  serveBookings(
    createBooking({ id: 'ended', startsAt: '2027-01-12T09:00:00Z' }),
    createBooking({ id: 'cancelled', status: 'cancelled', cancelReason: 'Customer asked' }),
    createBooking({ startsAt: '2027-01-12T13:00:00Z' }),
  );
  renderScreen(CalendarScreen);

  expect(await screen.findByText('Up next · in 3 hours')).toBeVisible();
  expect(screen.getByText('Ended')).toBeVisible();
});

test("days and times are in the agent's timezone", async () => {
  const services = createFakeServices();
  services.deviceInfo.settings.timeZone = 'Pacific/Honolulu';
  renderScreen(CalendarScreen, { services });

  await userEvent.press(await screen.findByRole('radio', { name: /January 12.*1 meeting/ }));

  expect(screen.getByRole('heading', { name: 'Tomorrow' })).toBeVisible();
  expect(screen.getByText('12:00 – 12:30 AM')).toBeVisible();
});

test('Today leads back from another week', async () => {
  renderScreen(CalendarScreen);
  await userEvent.press(screen.getByRole('button', { name: 'Next week' }));
  await screen.findByText('No meetings');

  await userEvent.press(screen.getByRole('button', { name: 'Today' }));

  expect(await screen.findByText('10:00 – 10:30 AM')).toBeVisible();
});

test('shows the new day after a night in the background', async () => {
  renderScreen(CalendarScreen);
  await screen.findByText('Scheduled');

  jest.setSystemTime(new Date('2027-01-13T07:00:00Z'));
  await setAppState('active');

  expect(screen.getByRole('radio', { name: 'Wednesday, January 13' })).toBeChecked();
});

test.each([
  ['https://zoom.us/j/1', ['https://zoom.us/j/1']],
  ['http://zoom.us/j/1', []],
])('Join on %s opens %j', async (meetingUrl, expectedUrls) => {
  serveBookings(createBooking({ meetingUrl }));
  const { services } = renderScreen(CalendarScreen);

  await userEvent.press(await screen.findByRole('button', { name: 'Join' }));

  expect(services.links.openedUrls).toEqual(expectedUrls);
});

test('the customer leads to their page', async () => {
  renderScreen(CalendarScreen);

  await userEvent.press(await screen.findByRole('button', { name: /Maya Okafor/ }));

  expect(getCurrentRoute()).toEqual({ name: 'Customer', params: { customerId: 'customer-1' } });
});

test('a cancellation on another device appears with its reason', async () => {
  const cancelled = createBooking({ status: 'cancelled', cancelReason: 'Customer asked' });
  renderScreen(function CalendarWithEffects(props) {
    useCalendarEffects();
    return <CalendarScreen {...props} />;
  });
  await screen.findByText('Scheduled');

  serveBookings(cancelled);
  await fakeSocket.receive('booking:updated', cancelled);

  expect(await screen.findByText(/Customer asked/)).toBeVisible();
});

test('a long cancel reason expands on a tap', async () => {
  const cancelReason = 'The team is at a trade fair. '.repeat(10) + 'Try March.';
  serveBookings(createBooking({ status: 'cancelled', cancelReason }));
  renderScreen(CalendarScreen);

  await userEvent.press(await screen.findByRole('button', { name: /trade fair.*…/ }));

  expect(screen.getByText(/Try March/)).toBeVisible();
});

test('offline, the other days of the week are readable but not changeable', async () => {
  renderScreen(CalendarScreen);
  await screen.findByText('Scheduled');
  await setOffline(true);

  await userEvent.press(screen.getByRole('radio', { name: /January 14/ }));

  expect(screen.getByText('11:30 AM – 12:00 PM')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Reschedule' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Book meeting' })).toBeDisabled();
});

test('a failed load does not look like a free day', async () => {
  fakeApi.on('GET /bookings', createErrorResponse(403, 'forbidden'));
  renderScreen(CalendarScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.queryByText('No meetings')).toBeNull();
});
