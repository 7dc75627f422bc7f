import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import i18n from '../../../i18n';
import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { installFakeClock } from '../../../test/notificationFixtures';
import {
  expectSavedChanges,
  listSavedChanges,
  pressControl,
  renderNotificationSettings,
} from '../../../test/notificationSettings';

installFakeClock();

async function pickTime(fieldName, clockTime) {
  await pressControl('button', fieldName);
  fireEvent.changeText(screen.getByLabelText('HH:mm'), clockTime);
  if (Platform.OS === 'ios') {
    await pressControl('button', i18n.t('common:actions.done'));
  }
}

test.each([
  ['Starts tonight at 10:00 PM', {}],
  ['Starts today at 12:00 PM', { quietHoursChangeAt: '2027-01-12T12:00:00Z' }],
  ['Starts tomorrow at 10:00 PM', { quietHoursChangeAt: '2027-01-13T22:00:00Z' }],
  ['Starts Fri, Jan 15 at 10:00 PM', { quietHoursChangeAt: '2027-01-15T22:00:00Z' }],
  ['Quiet until 11:00 AM', { isInQuietHours: true, quietHoursChangeAt: '2027-01-12T11:00:00Z' }],
  [
    'Quiet until 7:00 AM · New York time',
    {
      isInQuietHours: true,
      quietHoursChangeAt: '2027-01-12T12:00:00Z',
      quietTz: 'America/New_York',
    },
  ],
])('shows the server\'s state as "%s"', async (expectedText, prefs) => {
  await renderNotificationSettings({ prefs });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the 24-hour bar marks the current time in the quiet timezone', async () => {
  await renderNotificationSettings({ prefs: { quietTz: 'Asia/Tokyo' } });

  expect(screen.getByRole('img', { name: /It is now 6:41 PM/ })).toBeOnTheScreen();
});

test('switching off clears both times', async () => {
  await renderNotificationSettings();

  await pressControl('switch', /^Quiet hours/);

  await expectSavedChanges({ quietStart: null, quietEnd: null });
});

test('switching on restores the last window', async () => {
  await renderNotificationSettings({
    prefs: { quietStart: null, quietEnd: null, lastQuietStart: '20:30' },
  });

  await pressControl('switch', /^Quiet hours/);

  await expectSavedChanges({ quietStart: '20:30', quietEnd: '07:00' });
});

test('saves a picked time', async () => {
  await renderNotificationSettings();

  await pickTime('Until, next day: 7:00 AM', '06:30');

  await expectSavedChanges({ quietStart: '22:00', quietEnd: '06:30' });
});

test('sends ASCII digits with the app in Arabic', async () => {
  await renderNotificationSettings({ prefs: { quietStart: '21:00' }, language: 'ar' });

  await pickTime(/^من: .*٠٠/, '22:00');

  await expectSavedChanges({ quietStart: '22:00', quietEnd: '07:00' });
});

test('refuses equal times under the fields', async () => {
  await renderNotificationSettings();

  await pickTime('From: 10:00 PM', '07:00');

  expect(screen.getByText('Choose different start and end times.')).toBeOnTheScreen();
  expect(listSavedChanges()).toEqual([]);
});

test('a failed save restores the time', async () => {
  await renderNotificationSettings();
  fakeApi.on('PATCH /me/notification-prefs', createErrorResponse(500, 'internal_error'));

  await pickTime('From: 10:00 PM', '21:00');

  await screen.findByText(/wasn’t saved/);
  expect(await screen.findByRole('button', { name: 'From: 10:00 PM' })).toBeOnTheScreen();
});

test('saves the chosen weekdays', async () => {
  await renderNotificationSettings({ prefs: { quietWeekdays: ['friday', 'saturday'] } });

  await pressControl('checkbox', 'Saturday');

  await expectSavedChanges({ quietWeekdays: ['friday'] });
});

test('refuses to remove the last weekday', async () => {
  await renderNotificationSettings({ prefs: { quietWeekdays: ['friday'] } });

  await pressControl('checkbox', 'Friday');

  expect(screen.getByText(/Keep at least one day/)).toBeOnTheScreen();
  expect(listSavedChanges()).toEqual([]);
});

test('pins a timezone from the list', async () => {
  await renderNotificationSettings();
  await pressControl('button', /^Timezone/);

  await pressControl('radio', /^Adelaide/);

  await expectSavedChanges({ quietTz: 'Australia/Adelaide' });
});

test("unpinning the timezone follows this device's zone", async () => {
  await renderNotificationSettings({ prefs: { quietTz: 'Asia/Tokyo', isQuietTzPinned: true } });
  await pressControl('button', /^Timezone/);

  await pressControl('radio', /Follow this phone/);

  await expectSavedChanges({ quietTz: null });
  expect(fakeApi.getRequests('PATCH /me')[0].body).toEqual({ timezone: 'UTC' });
});
