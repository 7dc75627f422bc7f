import { TOTP } from 'otpauth';

import { createApi, waitForEmail } from './server';

const TOTP_PERIOD_MS = 30_000;
const PASSWORD_LINK_PATTERN = /http\S+\/password\?token=\w+/;

/** The server accepts one step of drift, so a `stepOffset` of 1 gives a second valid code at once. */
export function generateCode(secret, stepOffset = 0) {
  return new TOTP({ secret }).generate({ timestamp: Date.now() + stepOffset * TOTP_PERIOD_MS });
}

/** Enrolls `user` through the API, which uses up the current code. */
export async function enableTwoFactor(user) {
  const api = createApi(user);
  const { secret } = await api.post('/me/two-factor/enroll', { password: user.password });
  const { recoveryCodes } = await api.post('/me/two-factor/enable', { code: generateCode(secret) });
  return { secret, recoveryCodes };
}

export async function waitForPasswordLink(user) {
  const { text } = await waitForEmail(user.email, PASSWORD_LINK_PATTERN);
  return text.match(PASSWORD_LINK_PATTERN)[0];
}

export function getField(page, label) {
  return page.getByRole('textbox', { name: label, exact: true });
}

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function signIn(page, { email, password }) {
  await getField(page, 'Work email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export function getInboxHeading(page) {
  return page.getByRole('heading', { name: 'Inbox', exact: true });
}
