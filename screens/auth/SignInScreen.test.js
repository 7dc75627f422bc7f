import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../store/sessionStore';
import { serveAccount, TOKEN, USER } from '../../test/account';
import { createErrorResponse, fakeApi, NETWORK_ERROR, TIMEOUT } from '../../test/fakeApi';
import { fillField, pressButton, submitForm } from '../../test/forms';
import { getCurrentRoute, renderScreen } from '../../test/render';
import SignInScreen from './SignInScreen';

const PASSWORD = 'walnut ferry orbit';

function renderSignIn(params) {
  renderScreen(SignInScreen, {
    isSignedIn: false,
    params,
    routeNames: ['Challenge', 'ForgotPassword'],
  });
}

function signIn(email = USER.email, password = PASSWORD) {
  return submitForm({ 'Work email': email, Password: password }, 'Sign in');
}

test('starts the session after a correct password', async () => {
  serveAccount();
  fakeApi.on('POST /auth/login', { status: 'authenticated', token: TOKEN });
  renderSignIn();

  await signIn();

  await waitFor(() => expect(useSessionStore.getState().token).toBe(TOKEN));
});

test('sends the credentials and the device on the return key', async () => {
  renderSignIn();
  await fillField('Work email', USER.email);
  await fillField('Password', PASSWORD);

  await act(async () => fireEvent(screen.getByLabelText('Password'), 'submitEditing'));

  expect(fakeApi.getRequests('POST /auth/login')[0].body).toEqual({
    email: USER.email,
    password: PASSWORD,
    deviceName: 'Preview phone',
    platform: 'ios',
  });
});

test('opens the code step for an account with two-factor', async () => {
  fakeApi.on('POST /auth/login', { status: 'mfa_required', challengeToken: 'challenge-1' });
  renderSignIn();

  await signIn();

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'Challenge',
      params: { challengeToken: 'challenge-1' },
    }),
  );
});

test('declares autofill, keyboard and return key for each field', () => {
  renderSignIn();

  expect(screen.getByLabelText('Work email').props).toMatchObject({
    autoComplete: 'username',
    inputMode: 'email',
    enterKeyHint: 'next',
  });
  expect(screen.getByLabelText('Password').props).toMatchObject({
    autoComplete: 'current-password',
    secureTextEntry: true,
    enterKeyHint: 'go',
  });
});

test('shows the password on request', async () => {
  renderSignIn();

  await pressButton('Show password');

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test.each([
  ['', PASSWORD, 'Enter your work email.'],
  ['sam', PASSWORD, /^Enter a full email address/],
  [USER.email, '', 'Enter your password.'],
])('refuses email %j with password %j without a request', async (email, password, message) => {
  renderSignIn();

  await signIn(email, password);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(fakeApi.getRequests()).toEqual([]);
});

test.each([
  [
    'No account found. Ask your workspace admin for an invite.',
    createErrorResponse(404, 'account_not_found', { field: 'email' }),
  ],
  [/^Wrong password/, createErrorResponse(401, 'invalid_password', { field: 'password' })],
  [/^You haven’t set a password yet/, createErrorResponse(401, 'password_not_set')],
  [/Reset your password to try again/, createErrorResponse(403, 'mfa_blocked')],
  [
    /^You can try again in 14:/,
    createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 899 }),
  ],
  [/^The server ran into a problem/, createErrorResponse(500, 'internal_error')],
  [/^Can’t reach the server/, NETWORK_ERROR],
  [/^The server took too long/, TIMEOUT],
])('keeps the input and says %s', async (message, failure) => {
  fakeApi.on('POST /auth/login', failure);
  renderSignIn();

  await signIn();

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
});

test.each([
  ['session_revoked', 'This device was signed out'],
  ['session_expired', 'Your session expired'],
])('gives the reason after %s', (endReason, message) => {
  useSessionStore.setState({ endReason });

  renderSignIn();

  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('gives the reason after an expired challenge', () => {
  renderSignIn({ reason: 'challenge_expired' });

  expect(screen.getByText('The code step timed out')).toBeOnTheScreen();
});

test('passes the typed email to Forgot password', async () => {
  renderSignIn();

  await submitForm({ 'Work email': USER.email }, 'Forgot password?');

  expect(getCurrentRoute()).toEqual({ name: 'ForgotPassword', params: { email: USER.email } });
});
