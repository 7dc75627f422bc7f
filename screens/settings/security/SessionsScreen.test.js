import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { pressButton } from '../../../test/forms';
import { renderScreen, setOffline } from '../../../test/render';
import SessionsScreen from './SessionsScreen';

// With real timers, a toast's animation updates the tree outside act.
jest.useFakeTimers();

function createSession(id, deviceName, platform, idleMinutes) {
  const lastSeenAt = new Date(Date.now() - idleMinutes * 60_000).toISOString();
  return { id, deviceName, platform, lastSeenAt, isCurrent: id === 'current' };
}

async function renderSessions() {
  fakeApi.on('GET /sessions', {
    items: [
      createSession('current', 'iPhone 17', 'ios', 0),
      createSession('pixel', 'Pixel 10', 'android', 12),
      createSession('ipad', 'Front desk iPad', 'ios', 3 * 24 * 60),
    ],
  });
  renderScreen(SessionsScreen);
  await screen.findByText('This device');
}

test('shows the platform and last activity of each device', async () => {
  await renderSessions();

  expect(screen.getByText(/iOS.*Active now/)).toBeOnTheScreen();
  expect(screen.getByText(/Android.*12 minutes ago/)).toBeOnTheScreen();
  expect(screen.getByText(/iOS.*3 days ago/)).toBeOnTheScreen();
});

test('offers no Revoke for this device', async () => {
  await renderSessions();

  expect(screen.queryByRole('button', { name: 'Revoke iPhone 17' })).not.toBeOnTheScreen();
});

test.each([
  ['an active session', undefined],
  ['a session that has already ended', createErrorResponse(404, 'not_found')],
])('removes %s with one tap', async (_description, response) => {
  fakeApi.on('DELETE /sessions/pixel', response);
  await renderSessions();

  await pressButton('Revoke Pixel 10');

  expect(await screen.findByText('Pixel 10 was signed out.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Pixel 10')).not.toBeOnTheScreen());
  expect(fakeApi.getRequests('DELETE /sessions/pixel')).toHaveLength(1);
});

test('keeps the device and reports a failed revocation', async () => {
  fakeApi.on('DELETE /sessions/pixel', createErrorResponse(500, 'internal_error'));
  await renderSessions();

  await pressButton('Revoke Pixel 10');

  expect(await screen.findByText(/^The server ran into a problem/)).toBeOnTheScreen();
  expect(screen.getByText('Pixel 10')).toBeOnTheScreen();
});

test('signs out all other devices', async () => {
  fakeApi.on('DELETE /sessions', undefined);
  await renderSessions();

  await pressButton('Sign out all other devices');

  expect(await screen.findByText('No other devices')).toBeOnTheScreen();
});

test('disables revocation while offline', async () => {
  await renderSessions();

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Revoke Pixel 10' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Sign out all other devices' })).toBeDisabled();
});
