import times from 'lodash/times';

import moment from './moment';

// A `day` is a calendar date without a timezone, such as "2027-01-12".
const DAY_FORMAT = 'YYYY-MM-DD';

export const DAYS_PER_WEEK = 7;

const PERIOD_END_HOURS = { night: 6, morning: 12, afternoon: 18, evening: 24 };

export function getDay(date, timeZone) {
  return moment.tz(date, timeZone).format(DAY_FORMAT);
}

export function getStartOfDay(day, timeZone) {
  return moment.tz(day, timeZone).toDate();
}

export function addDays(day, dayCount) {
  return moment.utc(day).add(dayCount, 'days').format(DAY_FORMAT);
}

/** 0 is Sunday. */
export function getWeekday(day) {
  return moment.utc(day).day();
}

export function getDayOfMonth(day) {
  return moment.utc(day).date();
}

export function listWeekDays(day, firstWeekday) {
  const dayIndex = (getWeekday(day) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return times(DAYS_PER_WEEK, (index) => addDays(day, index - dayIndex));
}

/** @returns {'night' | 'morning' | 'afternoon' | 'evening'} */
export function getDayPeriod(date, timeZone) {
  const hour = moment.tz(date, timeZone).hour();
  return Object.keys(PERIOD_END_HOURS).find((period) => hour < PERIOD_END_HOURS[period]);
}
