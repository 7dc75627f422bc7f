import { createDateFormatters } from './dateFormatters';
import moment from './moment';

const NOW = '2027-01-12T15:00:00Z';
const english = createDateFormatters('en');
const arabic = createDateFormatters('ar');

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW) }));
afterEach(() => jest.useRealTimers());

test('formats a time in the given zone', () => {
  expect(english.formatTime(NOW, 'Asia/Kolkata')).toBe('8:30 PM');
});

test.each([
  [null, '10:00 PM'],
  [false, '10:00 PM'],
  [true, '22:00'],
])('with uses24HourClock=%s, 22:00 is %s', (uses24HourClock, expected) => {
  expect(createDateFormatters('en', { uses24HourClock }).formatClockTime('22:00')).toBe(expected);
});

test('formats an Arabic time with Arabic-Indic digits', () => {
  expect(arabic.formatClockTime('22:00')).toBe('١٠:٠٠\u00a0م');
});

test('moment gives ASCII digits for API values after Arabic formatting', () => {
  const time = moment.utc(NOW);

  arabic.formatTime(time);

  expect(time.format('HH:mm')).toBe('15:00');
});

test.each([
  ['2027-01-12T00:00:00Z', 'UTC', 'Today'],
  ['2027-01-12T00:00:00Z', 'America/New_York', 'Yesterday'],
  ['2027-01-13T00:00:00Z', 'UTC', 'Tomorrow'],
  ['2027-01-05T12:00:00Z', 'UTC', 'Tue, Jan 5'],
  ['2026-12-30T12:00:00Z', 'UTC', 'Dec 30, 2026'],
])('the day of %s in %s is %s', (date, timeZone, expected) => {
  expect(english.formatDay(date, timeZone)).toBe(expected);
});

test.each([
  ['2027-01-12T09:32:00Z', '9:32 AM'],
  ['2027-01-08T09:32:00Z', 'Jan 8, 9:32 AM'],
])('the timestamp of %s is %s', (date, expected) => {
  expect(english.formatTimestamp(date)).toBe(expected);
});

test.each([
  ['2027-01-12T15:00:30Z', 'now'],
  ['2027-01-12T14:59:01Z', 'now'],
  ['2027-01-12T14:58:00Z', '2m'],
  ['2027-01-12T11:30:00Z', '3h'],
  ['2027-01-06T15:00:00Z', '6d'],
  ['2027-01-05T15:00:00Z', 'Jan 5'],
])('the short relative time of %s is %s', (date, expected) => {
  expect(english.formatShortRelativeTime(date)).toBe(expected);
});

test.each([
  ['en', null, 0],
  ['ar', null, 6],
  ['en', 1, 1],
])(
  'in %s with the device setting %s, the week starts on day %s',
  (code, firstWeekday, expected) => {
    expect(createDateFormatters(code, { firstWeekday }).firstWeekday).toBe(expected);
  },
);

test('weekday 0 is Sunday also where the week starts on Saturday', () => {
  expect(arabic.formatWeekday(0)).toBe('الأحد');
});
