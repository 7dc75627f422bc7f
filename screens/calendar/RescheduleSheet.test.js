import { screen, userEvent } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes';
import {
  BOOKING_TEST_TIME,
  createBooking,
  serveBookingChange,
  serveBookings,
  serveSlots,
} from '../../test/bookingFixtures';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { renderScreen } from '../../test/render';
import CalendarScreen from './CalendarScreen';

const RESCHEDULE_ROUTE = 'POST /bookings/booking-1/reschedule';
const MORNING_SLOT = '2027-01-13T09:00:00Z';
const AFTERNOON_SLOT = '2027-01-13T13:30:00Z';

async function openSheet(options) {
  renderScreen(CalendarScreen, options);
  await userEvent.press(await screen.findByRole('button', { name: 'Reschedule' }));
}

async function submitAfternoonSlot() {
  await userEvent.press(await screen.findByRole('radio', { name: '1:30 PM' }));
  await userEvent.press(screen.getByRole('button', { name: 'Move to Wed, Jan 13, 1:30 PM' }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: BOOKING_TEST_TIME });
  serveBookings(createBooking());
  serveSlots(MORNING_SLOT, AFTERNOON_SLOT);
});

test('shows the moved meeting on its new day', async () => {
  serveBookingChange(
    RESCHEDULE_ROUTE,
    createBooking({ startsAt: AFTERNOON_SLOT, status: 'rescheduled' }),
  );
  await openSheet();

  await submitAfternoonSlot();

  expect(await screen.findByText('1:30 – 2:00 PM')).toBeVisible();
  expect(fakeApi.getRequests(RESCHEDULE_ROUTE)[0].body).toEqual({ startsAt: AFTERNOON_SLOT });
});

test.each([
  [409, 'slot_unavailable'],
  [400, 'slot_not_offered'],
])('%i %s refreshes the slots and clears the choice', async (status, code) => {
  fakeApi.on(RESCHEDULE_ROUTE, () => {
    serveSlots(MORNING_SLOT);
    return createErrorResponse(status, code);
  });
  await openSheet();

  await submitAfternoonSlot();

  expect(await screen.findByText('Slot no longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '1:30 PM' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Choose a time' })).toBeDisabled();
});

test('says so when no slot is free', async () => {
  serveSlots();

  await openSheet();

  expect(await screen.findByText('No free times')).toBeOnTheScreen();
});

test('tells the slots of a repeated hour apart', async () => {
  const services = createFakeServices();
  services.deviceInfo.settings.timeZone = 'Europe/Berlin';
  serveSlots('2027-10-31T00:00:00Z', '2027-10-31T01:00:00Z');

  await openSheet({ services });

  expect(await screen.findByRole('radio', { name: '2:00 AM GMT+2' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '2:00 AM GMT+1' })).toBeOnTheScreen();
});
