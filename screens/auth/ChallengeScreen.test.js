import { act, screen, waitFor } from '@testing-library/react-native';

import { useSessionStore } from '../../store/sessionStore';
import { serveAccount, TOKEN } from '../../test/account';
import { setAppState } from '../../test/appState';
import { createErrorResponse, fakeApi, NETWORK_ERROR } from '../../test/fakeApi';
import { fillField, pressButton, submitForm } from '../../test/forms';
import { getCurrentRoute, renderScreen } from '../../test/render';
import ChallengeScreen from './ChallengeScreen';

const ROUTE = 'POST /auth/mfa';
const CODE_LABEL = '6-digit code';

function renderChallenge(params) {
  renderScreen(ChallengeScreen, {
    isSignedIn: false,
    params: { challengeToken: 'challenge-1', ...params },
  });
}

async function expectSignInWithCode(code) {
  await waitFor(() => expect(useSessionStore.getState().token).toBe(TOKEN));
  expect(fakeApi.getRequests(ROUTE).at(-1).body).toEqual({ challengeToken: 'challenge-1', code });
}

beforeEach(() => {
  jest.useFakeTimers();
  serveAccount();
  fakeApi.on(ROUTE, { token: TOKEN });
});

afterEach(() => jest.useRealTimers());

test('submits on the sixth digit', async () => {
  renderChallenge();
  await fillField(CODE_LABEL, '12345');
  expect(fakeApi.getRequests(ROUTE)).toEqual([]);

  await fillField(CODE_LABEL, '123456');

  await expectSignInWithCode('123456');
});

test('submits a pasted code with a space and Arabic-Indic digits', async () => {
  renderChallenge();

  await fillField(CODE_LABEL, '١٢٣ ٤٥٦');

  await expectSignInWithCode('123456');
});

test('declares one-time-code autofill and the number pad', () => {
  renderChallenge();

  expect(screen.getByLabelText(CODE_LABEL).props).toMatchObject({
    autoComplete: 'one-time-code',
    inputMode: 'numeric',
  });
});

test('keeps the typed digits during 90 seconds in the authenticator app', async () => {
  renderChallenge();
  await fillField(CODE_LABEL, '123');

  await setAppState('background');
  act(() => jest.advanceTimersByTime(90_000));
  await setAppState('active');

  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('123');
});

test('clears a wrong code and shows the tries left', async () => {
  const details = { remainingAttemptCount: 4 };
  fakeApi.on(ROUTE, createErrorResponse(400, 'invalid_code', { field: 'code', details }));
  renderChallenge();

  await fillField(CODE_LABEL, '000000');

  expect(await screen.findByText('Invalid code. 4 tries left.')).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
});

test('disables the field until the lockout countdown ends', async () => {
  fakeApi.on(ROUTE, createErrorResponse(429, 'mfa_locked', { retryAfterSeconds: 300 }));
  renderChallenge();
  await fillField(CODE_LABEL, '000000');
  await screen.findByText('You can try again in 5:00.');

  act(() => jest.advanceTimersByTime(299_000));
  expect(screen.getByText('You can try again in 0:01.')).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toBeDisabled();

  act(() => jest.advanceTimersByTime(1000));
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toBeEnabled();
});

test('starts disabled during the lockout of an earlier sign-in', () => {
  renderChallenge({ retryAfterSeconds: 120 });

  expect(screen.getByText('You can try again in 2:00.')).toBeOnTheScreen();
  expect(screen.getByLabelText(CODE_LABEL)).toBeDisabled();
});

test('sends the same code again after a network failure', async () => {
  fakeApi.on(ROUTE, NETWORK_ERROR);
  renderChallenge();
  await fillField(CODE_LABEL, '123456');
  await screen.findByText(/^Can’t reach the server/);
  fakeApi.on(ROUTE, { token: TOKEN });

  await pressButton('Verify');

  await expectSignInWithCode('123456');
});

test.each([
  [401, 'challenge_expired'],
  [403, 'mfa_blocked'],
])('returns to Sign in with the reason after %d %s', async (status, reason) => {
  fakeApi.on(ROUTE, createErrorResponse(status, reason));
  renderChallenge();

  await fillField(CODE_LABEL, '123456');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'SignIn', params: { reason } }));
});

test('signs in with a recovery code', async () => {
  renderChallenge();
  await pressButton('Use a recovery code');

  await submitForm({ 'Recovery code': 'ABCD-EFGH-JKLM-NPQR' }, 'Verify');

  await expectSignInWithCode('ABCD-EFGH-JKLM-NPQR');
});
