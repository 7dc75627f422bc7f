import { act, screen } from '@testing-library/react-native';

import { USER } from '../../test/account';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { fillField, pressButton } from '../../test/forms';
import { renderScreen } from '../../test/render';
import ForgotPasswordScreen from './ForgotPasswordScreen';

const ROUTE = 'POST /auth/reset';

async function sendResetLink() {
  await pressButton('Send reset link');
  await screen.findByText('Check your email');
}

beforeEach(() => {
  jest.useFakeTimers();
  fakeApi.on(ROUTE, undefined);
  renderScreen(ForgotPasswordScreen, { isSignedIn: false, params: { email: USER.email } });
});

afterEach(() => jest.useRealTimers());

test('requests a link for the prefilled address', async () => {
  await sendResetLink();

  expect(fakeApi.getRequests(ROUTE)[0].body).toEqual({ email: USER.email });
});

test('allows a resend after 60 seconds', async () => {
  await sendResetLink();
  expect(screen.getByRole('button', { name: 'Send again' })).toBeDisabled();
  expect(screen.getByText('You can send it again in 1:00.')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.getByRole('button', { name: 'Send again' })).toBeEnabled();
});

test('allows a corrected address at once', async () => {
  await sendResetLink();

  await fillField('Work email', 'sam.rivera@northwind.example');

  expect(screen.getByRole('button', { name: 'Send reset link' })).toBeEnabled();
});

test('shows the retry time when the server limits requests', async () => {
  fakeApi.on(ROUTE, createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 1800 }));

  await pressButton('Send reset link');

  expect(await screen.findByText('You can try again in 30:00.')).toBeOnTheScreen();
});
