import isEqual from 'lodash/isEqual';

const DEFAULT_HOURS = ['09:00', '17:00'];
const ALL_DAY_HOURS = ['00:00', '24:00'];

/** Converts a day's `[start, end]`, or undefined for a closed day, to `{mode, start, end}`. */
export function parseDayHours(hours) {
  if (!hours || isEqual(hours, ALL_DAY_HOURS)) {
    const [start, end] = DEFAULT_HOURS;
    return { mode: hours ? 'allDay' : 'closed', start, end };
  }
  // A time picker has no 24:00.
  return { mode: 'custom', start: hours[0], end: hours[1].replace('24:00', '00:00') };
}

export function serializeDayHours({ mode, start, end }) {
  return { closed: undefined, allDay: ALL_DAY_HOURS, custom: [start, end] }[mode];
}

export function isOvernight({ mode, start, end }) {
  return mode === 'custom' && end < start && end !== '00:00';
}
