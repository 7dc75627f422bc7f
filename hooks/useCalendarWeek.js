import groupBy from 'lodash/groupBy';

import { findNextBooking, isActiveBooking } from '../utils/bookings';
import { getDay, listWeekDays } from '../utils/calendarDays';
import { useWeekBookings } from './useBookings';
import { useDeviceTimeZone } from './useDeviceSetting';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

const CLOCK_INTERVAL_MS = 15_000;

/** The week around `requestedDay`. Without one, the selection follows today, also past midnight. */
export function useCalendarWeek(requestedDay) {
  const { firstWeekday } = useFormatters();
  const timeZone = useDeviceTimeZone();
  const now = useNow(CLOCK_INTERVAL_MS);
  const today = getDay(now, timeZone);
  const selectedDay = requestedDay ?? today;
  const days = listWeekDays(selectedDay, firstWeekday);
  const query = useWeekBookings(days[0], timeZone);
  const bookingsByDay = groupBy(query.data, ({ startsAt }) => getDay(startsAt, timeZone));
  const listBookings = (day) => bookingsByDay[day] ?? [];

  return {
    query,
    timeZone,
    now,
    today,
    selectedDay,
    days,
    listBookings,
    countMeetings: (day) => listBookings(day).filter(isActiveBooking).length,
    nextBooking: days.includes(today) ? findNextBooking(query.data ?? [], now) : undefined,
  };
}
