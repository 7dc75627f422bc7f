import { useQueryClient } from '@tanstack/react-query';
import sortBy from 'lodash/sortBy';

import moment from '../utils/moment';
import { useBookingKeys } from './useBookingKeys';

function mergeBooking(bookings, booking, { from, to }) {
  const otherBookings = bookings.filter(({ id }) => id !== booking.id);
  const isInRange = moment(booking.startsAt).isBetween(from, to, undefined, '[)');
  return isInRange ? sortBy([...otherBookings, booking], 'startsAt', 'id') : otherBookings;
}

/** Returns a function that shows a changed booking in every cached week at once, and then refetches. */
export function useApplyBooking() {
  const queryClient = useQueryClient();
  const keys = useBookingKeys();

  return (booking) => {
    for (const [queryKey, bookings] of queryClient.getQueriesData({ queryKey: keys.weeks })) {
      queryClient.setQueryData(
        queryKey,
        bookings && mergeBooking(bookings, booking, queryKey.at(-1)),
      );
    }
    queryClient.invalidateQueries({ queryKey: keys.all });
  };
}
