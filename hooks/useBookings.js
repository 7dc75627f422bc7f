import { useQuery } from '@tanstack/react-query';

import { getBookingDefaults, listBookings, listSlots, listUpcomingBookings } from '../api/bookings';
import { addDays, DAYS_PER_WEEK, getStartOfDay } from '../utils/calendarDays';
import { useBookingKeys } from './useBookingKeys';

/** One request serves the week strip and its seven days, online and offline. */
export function useWeekBookings(firstDay, timeZone) {
  const range = {
    from: getStartOfDay(firstDay, timeZone).toISOString(),
    to: getStartOfDay(addDays(firstDay, DAYS_PER_WEEK), timeZone).toISOString(),
  };

  return useQuery({
    queryKey: [...useBookingKeys().weeks, range],
    queryFn: () => listBookings(range),
    meta: { persist: true },
  });
}

export function useUpcomingBookings(customerId) {
  return useQuery({
    queryKey: [...useBookingKeys().upcoming, customerId],
    queryFn: () => listUpcomingBookings(customerId),
    meta: { persist: true },
  });
}

export function useSlots() {
  return useQuery({ queryKey: useBookingKeys().slots, queryFn: listSlots, staleTime: 0 });
}

export function useBookingDefaults() {
  return useQuery({ queryKey: useBookingKeys().defaults, queryFn: getBookingDefaults });
}
