import { NOW, PREFS } from '../test/notificationFixtures';
import { listQuietSegments } from './quietHours';

const OVERNIGHT_PREFS = { ...PREFS, quietStart: '18:00', quietEnd: '06:00' };

test('a window within one day is one segment', () => {
  expect(listQuietSegments({ ...PREFS, quietStart: '12:00', quietEnd: '18:00' }, NOW)).toEqual([
    { start: 0.5, end: 0.75, isActive: true },
  ]);
});

test('the morning segment of an overnight window belongs to the previous day', () => {
  expect(listQuietSegments({ ...OVERNIGHT_PREFS, quietWeekdays: ['monday'] }, NOW)).toEqual([
    { start: 0, end: 0.25, isActive: true },
    { start: 0.75, end: 1, isActive: false },
  ]);
});

test('the weekday is that of the quiet timezone', () => {
  const prefs = { ...OVERNIGHT_PREFS, quietWeekdays: ['monday'], quietTz: 'Pacific/Pago_Pago' };

  expect(listQuietSegments(prefs, NOW).map(({ isActive }) => isActive)).toEqual([false, true]);
});
