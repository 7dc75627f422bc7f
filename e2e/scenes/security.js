import { openScreen, setAppState, setOffline } from '../support/app';
import { enableTwoFactor, getButton, getField } from '../support/auth';
import { failRequests, holdRequests, stubResponse } from '../support/network';

const openSessions = ({ page }) => openScreen(page, 'Sessions');
const openTwoFactor = ({ page }) => openScreen(page, 'TwoFactor');

function stubEnabledTwoFactor(recoveryCodeCount) {
  return ({ page }) => stubResponse(page, '/me/two-factor', { isEnabled: true, recoveryCodeCount });
}

function openScreenAndPress(screenName, labelKey) {
  return async ({ page, t }) => {
    await openScreen(page, screenName);
    await page.getByRole('button', { name: t(labelKey) }).click();
  };
}

async function enableLockAndLeaveApp({ page, t }) {
  await openScreen(page, 'Settings');
  const name = t('security:lock.rowTitle');
  await page.getByRole('switch', { name }).click();
  await page.getByRole('switch', { name, checked: true }).waitFor();
  await setAppState(page, 'background');
}

function showLockScreen(configurePrompt) {
  return async ({ page, t }) => {
    await enableLockAndLeaveApp({ page, t });
    await page.evaluate(configurePrompt);
    await page.clock.setSystemTime(Date.now() + 60_000);
    await setAppState(page, 'active');
    await page.getByRole('dialog').waitFor();
  };
}

export default [
  { name: 'sessions', show: openSessions },
  { name: 'sessions-only-this-device', isIsolated: true, show: openSessions },
  {
    name: 'sessions-loading',
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, '/sessions'),
    show: openSessions,
  },
  {
    name: 'sessions-error',
    prepare: ({ page }) => failRequests(page, '/sessions'),
    show: openSessions,
  },
  {
    name: 'sessions-offline',
    async show({ page, t }) {
      await openSessions({ page });
      await page.getByText(t('security:sessions.revokeHint')).waitFor();
      await setOffline(page, true);
    },
  },
  { name: 'two-factor-off', show: openTwoFactor },
  {
    name: 'two-factor-password',
    show: openScreenAndPress('TwoFactor', 'security:twoFactor.enable'),
  },
  {
    name: 'two-factor-setup',
    isIsolated: true,
    async show({ page, api, user }) {
      const enrollment = await api.post('/me/two-factor/enroll', { password: user.password });
      await openScreen(page, 'TwoFactorSetup', enrollment);
    },
  },
  {
    name: 'recovery-codes',
    isIsolated: true,
    show: async ({ page, user }) => openScreen(page, 'RecoveryCodes', await enableTwoFactor(user)),
  },
  { name: 'two-factor-on', prepare: stubEnabledTwoFactor(10), show: openTwoFactor },
  {
    name: 'two-factor-regenerate',
    prepare: stubEnabledTwoFactor(2),
    show: openScreenAndPress('TwoFactor', 'security:recoveryCodes.regenerate'),
  },
  {
    name: 'two-factor-disable',
    prepare: stubEnabledTwoFactor(10),
    show: openScreenAndPress('TwoFactor', 'security:twoFactor.disable'),
  },
  { name: 'change-password', show: ({ page }) => openScreen(page, 'ChangePassword') },
  {
    name: 'change-password-invalid',
    isIsolated: true,
    async show({ page, t, user }) {
      await openScreen(page, 'ChangePassword');
      await getField(page, t('security:password.currentLabel')).fill(user.password);
      await getField(page, t('security:password.newLabel')).fill('password123');
      await getButton(page, t('security:password.submit')).click();
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'lock-not-enrolled',
    configureFakes: (fakes) => {
      fakes.biometrics.availability = 'not_enrolled';
    },
    show: ({ page }) => openScreen(page, 'Settings'),
  },
  { name: 'lock-app-switcher', show: enableLockAndLeaveApp },
  {
    name: 'lock',
    show: showLockScreen(() => {
      window.covedesk.fakes.biometrics.promptResult = new Promise(() => {});
    }),
  },
  {
    name: 'lock-password',
    show: showLockScreen(() => {
      window.covedesk.fakes.biometrics.promptResult = false;
    }),
  },
  { name: 'sign-out', show: openScreenAndPress('Settings', 'security:signOut.action') },
];
