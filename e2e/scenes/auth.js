import { getButton, getField } from '../support/auth';
import { failRequests, holdRequests, stubResponse } from '../support/network';

// Failures are stubbed, so that repeated runs stay below the server's limits.
const LOGIN_PATH = '/auth/login';
const EMAIL = 'sam@northwind.example';

async function fillCredentials({ page, t }) {
  await getField(page, t('auth:email.label')).fill(EMAIL);
  await getField(page, t('auth:password.label')).fill('not the password');
}

async function submitCredentials({ page, t }) {
  await fillCredentials({ page, t });
  await getButton(page, t('auth:signIn.submit')).click();
}

async function showSignInFailure({ page, t }) {
  await submitCredentials({ page, t });
  await page.getByRole('alert').waitFor();
}

async function openCodeStep({ page, t }, retryAfterSeconds) {
  await stubResponse(page, LOGIN_PATH, {
    status: 'mfa_required',
    challengeToken: 'challenge',
    retryAfterSeconds,
  });
  await submitCredentials({ page, t });
  const codeField = getField(page, t('auth:code.label'));
  await codeField.waitFor();
  return codeField;
}

async function openForgotPassword({ page, t }) {
  await getField(page, t('auth:email.label')).fill(EMAIL);
  await getButton(page, t('auth:signIn.forgotPassword')).click();
}

const signedOutScenes = [
  { name: 'sign-in', show: fillCredentials },
  {
    name: 'sign-in-submitting',
    prepare: ({ page }) => holdRequests(page, LOGIN_PATH),
    show: submitCredentials,
  },
  {
    name: 'sign-in-unknown-account',
    prepare: ({ page }) =>
      stubResponse(page, LOGIN_PATH, { error: { code: 'account_not_found', field: 'email' } }, 404),
    show: showSignInFailure,
  },
  {
    name: 'sign-in-unreachable',
    prepare: ({ page }) => page.route(`**${LOGIN_PATH}`, (route) => route.abort()),
    show: showSignInFailure,
  },
  {
    name: 'server-first-run',
    configureFakes: (fakes) => fakes.secureStorage.setItem('session', '{"serverUrl":""}'),
  },
  {
    name: 'server-change',
    async show({ page, t }) {
      await page.getByText(t('auth:server.change'), { exact: true }).click();
      await getField(page, t('auth:server.label')).fill('http://help.northwind.example');
      await getButton(page, t('auth:server.submit')).click();
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'code', show: async (scene) => (await openCodeStep(scene)).fill('482') },
  {
    name: 'code-invalid',
    async show({ page, t }) {
      const error = { code: 'invalid_code', field: 'code', details: { remainingAttemptCount: 3 } };
      await stubResponse(page, '/auth/mfa', { error }, 400);
      await (await openCodeStep({ page, t })).fill('482913');
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'code-locked',
    prepare: ({ page }) => page.clock.setFixedTime(Date.now()),
    show: (scene) => openCodeStep(scene, 292),
  },
  {
    name: 'recovery-code',
    async show({ page, t }) {
      await openCodeStep({ page, t });
      await getButton(page, t('auth:code.useRecoveryCode')).click();
    },
  },
  { name: 'forgot-password', show: openForgotPassword },
  {
    name: 'forgot-password-sent',
    async show({ page, t }) {
      await stubResponse(page, '/auth/reset', {});
      await openForgotPassword({ page, t });
      await getButton(page, t('auth:reset.submit')).click();
      await page.getByText(t('auth:reset.sentTitle')).waitFor();
    },
    prepare: ({ page }) => page.clock.setFixedTime(Date.now()),
  },
];

export default [
  ...signedOutScenes.map((scene) => ({ ...scene, account: null })),
  {
    name: 'sign-in-revoked',
    workspaceId: null,
    prepare: ({ page }) => failRequests(page, '/me/memberships', 401, 'session_revoked'),
    show: ({ page, t }) => page.getByText(t('auth:reasons.session_revoked.title')).waitFor(),
  },
];
