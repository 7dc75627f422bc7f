import { WEEKDAY_NAMES } from '../constants/notifications';
import moment from './moment';

const EVENING_START_HOUR = 18;

/** "06:00" gives 0.25. */
export function getDayFraction(clockTime) {
  return moment.duration(clockTime).asDays();
}

export function crossesMidnight({ quietStart, quietEnd }) {
  return quietEnd < quietStart;
}

/**
 * Returns the parts of the 24-hour bar that the window covers, as fractions of the day. `isActive`
 * tells whether a part applies on the current day in `quietTz`.
 */
export function listQuietSegments(prefs, now) {
  const weekdayIndex = moment.tz(now, prefs.quietTz).day();
  const startsToday = prefs.quietWeekdays.includes(WEEKDAY_NAMES[weekdayIndex]);
  const startedYesterday = prefs.quietWeekdays.includes(WEEKDAY_NAMES.at(weekdayIndex - 1));
  const start = getDayFraction(prefs.quietStart);
  const end = getDayFraction(prefs.quietEnd);

  if (!crossesMidnight(prefs)) {
    return [{ start, end, isActive: startsToday }];
  }
  return [
    { start: 0, end, isActive: startedYesterday },
    { start, end: 1, isActive: startsToday },
  ];
}

/** @returns {'today' | 'tonight' | 'tomorrow' | 'later'} */
export function classifyUpcomingDay(date, now, timeZone) {
  const localDate = moment.tz(date, timeZone);
  const localNow = moment.tz(now, timeZone);
  if (localDate.isSame(localNow, 'day')) {
    return localDate.hour() >= EVENING_START_HOUR ? 'tonight' : 'today';
  }
  return localDate.isSame(localNow.add(1, 'day'), 'day') ? 'tomorrow' : 'later';
}

/** False without a `date`, and for a cached state whose end has passed. */
export function isUpcoming(date, now) {
  return Date.parse(date) > now;
}
