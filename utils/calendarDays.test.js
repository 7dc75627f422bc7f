import { getStartOfDay, listWeekDays } from './calendarDays';

test.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
  [6, '2027-01-09'],
])(
  'with first weekday %i, the week of Sunday, January 10 starts on %s',
  (firstWeekday, expectedDay) => {
    expect(listWeekDays('2027-01-10', firstWeekday)[0]).toBe(expectedDay);
  },
);

test('a day whose midnight is skipped starts at 01:00', () => {
  expect(getStartOfDay('2027-09-05', 'America/Santiago')).toEqual(
    new Date('2027-09-05T01:00:00-03:00'),
  );
});
