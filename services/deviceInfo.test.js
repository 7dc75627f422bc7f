import { getCalendars } from 'expo-localization';

import { deviceInfo } from './deviceInfo';

jest.mock('expo-device', () => ({ modelName: 'iPhone 17 Pro', deviceName: 'iPhone' }));
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test('names the device by its model', () => {
  expect(deviceInfo.getDeviceName()).toBe('iPhone 17 Pro');
});

test.each([
  ['Asia/Kolkata', 'Asia/Kolkata'],
  [null, 'UTC'],
])('reports the device zone %s as %s', (timeZone, expected) => {
  getCalendars.mockReturnValue([{ timeZone }]);

  expect(deviceInfo.getTimeZone()).toBe(expected);
});

test.each([
  [1, 0],
  [7, 6],
  [null, null],
])('converts the one-based first weekday %s to %s', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(deviceInfo.getCalendarSettings().firstWeekday).toBe(expected);
});
