import { act, screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { installFakeClock, servePrefs } from '../../../test/notificationFixtures';
import {
  expectSavedChanges,
  pressControl,
  renderNotificationSettings,
} from '../../../test/notificationSettings';
import { setOffline } from '../../../test/render';

const getReplySwitch = () => screen.getByRole('switch', { name: 'A customer replies' });

installFakeClock();

describe('event toggles', () => {
  test.each([
    ['A ticket is assigned to me', 'assigned'],
    ['A customer replies', 'replied'],
    ['Someone mentions me', 'mentioned'],
    ['An SLA is at risk', 'slaRisk'],
    ['A new chat arrives', 'newChat'],
  ])('"%s" saves %s', async (name, field) => {
    await renderNotificationSettings();

    await pressControl('switch', name);

    await expectSavedChanges({ [field]: false });
  });

  test('change before the server answers', async () => {
    await renderNotificationSettings();
    fakeApi.on('PATCH /me/notification-prefs', () => new Promise(() => {}));

    await pressControl('switch', 'A customer replies');

    await waitFor(() => expect(getReplySwitch()).not.toBeChecked());
  });

  test('are restored with a message after a failed save', async () => {
    await renderNotificationSettings();
    fakeApi.on('PATCH /me/notification-prefs', createErrorResponse(500, 'internal_error'));

    await pressControl('switch', 'A customer replies');

    expect(await screen.findByText(/^Your change wasn’t saved/)).toBeOnTheScreen();
    await waitFor(() => expect(getReplySwitch()).toBeChecked());
  });

  test('are disabled offline', async () => {
    await renderNotificationSettings();

    await setOffline(true);

    expect(getReplySwitch()).toBeDisabled();
  });
});

describe('permission', () => {
  test('is requested when a toggle is switched on, not when the screen opens', async () => {
    const { push } = await renderNotificationSettings({
      prefs: { replied: false },
      push: { permission: 'undetermined' },
    });
    expect(push.permission).toBe('undetermined');

    await pressControl('switch', 'A customer replies');

    await waitFor(() => expect(push.permission).toBe('granted'));
  });

  test('shows a warning that links to the system settings if it is denied', async () => {
    const { links } = await renderNotificationSettings({ push: { permission: 'denied' } });

    await pressControl('button', 'Open settings');

    expect(screen.getByText('Notifications are blocked')).toBeOnTheScreen();
    expect(links.systemSettingsOpenCount).toBe(1);
  });
});

describe('pause', () => {
  const pausedPrefs = { pausedUntil: '2027-01-12T10:11:00Z' };

  test.each([
    ['For 30 minutes', 'thirty_minutes'],
    ['For 1 hour', 'one_hour'],
    ['For 2 hours', 'two_hours'],
    ['Until tomorrow morning', 'until_morning'],
  ])('"%s" saves %s', async (name, pause) => {
    await renderNotificationSettings();
    await pressControl('button', /Pause notifications/);

    await pressControl('radio', name);

    await expectSavedChanges({ pause });
  });

  test('ends with Resume', async () => {
    await renderNotificationSettings({ prefs: pausedPrefs });

    await pressControl('button', 'Resume');

    await expectSavedChanges({ pause: 'none' });
  });

  test('is shown until its end', async () => {
    await renderNotificationSettings({ prefs: pausedPrefs });
    expect(screen.getByText('Until 10:11 AM')).toBeOnTheScreen();
    servePrefs();

    await act(() => jest.advanceTimersByTimeAsync(30 * 60_000));

    expect(await screen.findByText('Pause notifications')).toBeOnTheScreen();
  });
});

describe('"Send a test"', () => {
  test.each([
    ['sent_over_socket', 'Test sent to this phone.'],
    ['quiet_hours', 'Quiet hours silenced the test. Notifications resume at 7:00 AM tomorrow.'],
    ['paused', 'Your pause silenced the test. Notifications resume at 7:00 AM tomorrow.'],
    ['gateway_failed', /^The push gateway couldn’t send the test/],
  ])('explains the outcome %s', async (outcome, expectedText) => {
    fakeApi.on('POST /push/test', { outcome, quietUntil: '2027-01-13T07:00:00Z' });
    await renderNotificationSettings();

    await pressControl('button', 'Send a test');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('explains a denied permission', async () => {
    await renderNotificationSettings({ push: { permission: 'denied' } });

    await pressControl('button', 'Send a test');

    expect(await screen.findByText(/blocked in your phone’s settings/)).toBeOnTheScreen();
  });
});

test('says when background delivery is not set up', async () => {
  await renderNotificationSettings({ prefs: { hasPushGateway: false } });

  expect(screen.getByText('Background delivery is not set up')).toBeOnTheScreen();
});
