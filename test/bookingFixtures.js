import moment from '../utils/moment';
import { fakeApi } from './fakeApi';
import { createCustomer, createPage } from './ticketFixtures';

/** Tuesday, 19 minutes before the meeting of createBooking. */
export const BOOKING_TEST_TIME = new Date('2027-01-12T09:41:00Z');

export function createBooking({ startsAt = '2027-01-12T10:00:00Z', ...overrides } = {}) {
  return {
    id: 'booking-1',
    customer: createCustomer(),
    startsAt,
    endsAt: moment(startsAt).add(30, 'minutes').toISOString(),
    meetingUrl: 'https://zoom.us/j/5550142',
    provider: 'zoom',
    status: 'scheduled',
    cancelReason: null,
    ...overrides,
  };
}

export function serveBookings(...bookings) {
  fakeApi.on('GET /bookings', ({ params }) =>
    createPage(
      bookings.filter(({ startsAt }) => moment(startsAt).isBetween(params.from, params.to)),
    ),
  );
}

export function serveSlots(...startTimes) {
  fakeApi.on('GET /bookings/slots', createPage(startTimes.map((startsAt) => ({ startsAt }))));
}

/** Makes `route` answer with `booking`, which is then the only one in the list. */
export function serveBookingChange(route, booking) {
  fakeApi.on(route, () => {
    serveBookings(booking);
    return booking;
  });
}
