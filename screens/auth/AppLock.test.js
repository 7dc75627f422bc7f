import { act, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, TextInput } from 'react-native';

import BottomSheet from '../../components/BottomSheet';
import PortalHost from '../../components/PortalHost';
import { createFakeServices } from '../../dev/fakes';
import i18n from '../../i18n';
import { disableAppLock, useAppLockStore } from '../../store/appLockStore';
import { usePreferencesStore } from '../../store/preferencesStore';
import { requestScreen } from '../../store/screenRequestStore';
import { endSession, useSessionStore } from '../../store/sessionStore';
import { TOKEN, USER } from '../../test/account';
import { setAppState } from '../../test/appState';
import { mockBackButton } from '../../test/backButton';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { fillField, pressButton, submitForm } from '../../test/forms';
import { getCurrentRoute, renderWithProviders } from '../../test/render';
import { renderApp } from '../../test/renderApp';
import AppLock from './AppLock';

const VERIFY_ROUTE = 'POST /me/password/verify';

const queryContent = () => screen.queryByLabelText('Draft');
const queryLockScreen = () => screen.queryByText('Covedesk is locked');

/** The content is a field in an open sheet. Unless a test changes it, each prompt fails. */
async function renderAppLock({ isColdStart = false, ...biometricsSettings } = {}) {
  const services = createFakeServices();
  Object.assign(services.biometrics, { promptResult: false, ...biometricsSettings });
  useAppLockStore.setState({ enabledUserId: USER.id, ...(!isColdStart && { isLocked: false }) });
  renderWithProviders(
    <AppLock>
      <PortalHost>
        <BottomSheet isOpen title="Reply">
          <TextInput aria-label="Draft" />
        </BottomSheet>
      </PortalHost>
    </AppLock>,
    { services },
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return services;
}

async function leaveApp(durationMs, appState = 'background') {
  await setAppState(appState);
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('locking', () => {
  test('hides the content on a cold start', async () => {
    await renderAppLock({ isColdStart: true });

    expect(queryLockScreen()).toBeOnTheScreen();
    expect(screen.getByLabelText('Draft', { includeHiddenElements: true })).not.toBeVisible();
  });

  test.each([
    ['after 60 seconds in the background', 60_000],
    ['after the clock was set back in the background', -1000],
  ])('happens %s', async (_description, durationMs) => {
    await renderAppLock();

    await leaveApp(durationMs);

    expect(queryLockScreen()).toBeOnTheScreen();
  });

  test.each([
    ['after 59 seconds in the background', 59_000, 'background'],
    ['while a system dialog makes the app inactive', 120_000, 'inactive'],
  ])('does not happen %s', async (_description, durationMs, appState) => {
    await renderAppLock();

    await leaveApp(durationMs, appState);

    expect(queryContent()).toBeVisible();
  });

  test('does not happen while the lock is off', async () => {
    await renderAppLock();
    act(disableAppLock);

    await leaveApp(120_000);

    expect(queryContent()).toBeVisible();
  });

  test('is not triggered by a long prompt that puts the app in the background', async () => {
    let resolvePrompt;
    const promptResult = new Promise((resolve) => (resolvePrompt = resolve));
    const { biometrics } = await renderAppLock({ isColdStart: true, promptResult });

    await setAppState('background');
    jest.setSystemTime(Date.now() + 120_000);
    await act(async () => resolvePrompt(true));
    await setAppState('active');

    expect(queryContent()).toBeVisible();
    expect(biometrics.promptCount).toBe(1);
  });
});

describe('app switcher', () => {
  test.each(['inactive', 'background'])('shows no content while %s', async (appState) => {
    await renderAppLock();

    await setAppState(appState);

    expect(queryContent()).not.toBeOnTheScreen();
  });

  test('has system protection only while the lock is on', async () => {
    const { screenPrivacy } = await renderAppLock();
    expect(screenPrivacy.isProtected).toBe(true);

    act(disableAppLock);

    expect(screenPrivacy.isProtected).toBe(false);
  });
});

describe('unlocking', () => {
  test('with biometrics restores the open sheet and its text', async () => {
    const { biometrics } = await renderAppLock();
    await fillField('Draft', 'Your refund is on its way');
    await leaveApp(60_000);
    biometrics.promptResult = true;

    await pressButton('Use face or fingerprint');

    expect(queryContent()).toHaveDisplayValue('Your refund is on its way');
  });

  test.each(['available', 'not_enrolled', 'no_hardware'])(
    'takes the password after a failed prompt with biometrics %s',
    async (availability) => {
      fakeApi.on(VERIFY_ROUTE, undefined);
      await renderAppLock({ isColdStart: true, availability });

      await submitForm({ Password: 'walnut ferry orbit' }, 'Unlock');

      await waitFor(() => expect(queryContent()).toBeVisible());
    },
  );

  test.each([
    [/^Wrong password/, createErrorResponse(400, 'invalid_password', { field: 'password' })],
    ['Too many attempts', createErrorResponse(429, 'rate_limited', { retryAfterSeconds: 900 })],
  ])('stays locked and signed in after %s', async (message, failure) => {
    fakeApi.on(VERIFY_ROUTE, failure);
    await renderAppLock({ isColdStart: true });

    await submitForm({ Password: 'not the password' }, 'Unlock');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(useSessionStore.getState().token).toBe(TOKEN);
  });

  test('has Sign out, with its warning, as the alternative', async () => {
    await renderAppLock({ isColdStart: true });
    await pressButton('Sign out');
    expect(screen.getByText(/^This device will stop getting notifications/)).toBeOnTheScreen();

    await pressButton('Sign out');

    expect(useSessionStore.getState().endReason).toBe('signed_out');
  });
});

test.each([
  ['session_expired', USER.id],
  ['session_revoked', null],
  ['signed_out', null],
])('after %s the lock is on for %s', async (reason, expectedUserId) => {
  await renderAppLock();

  act(() => endSession(reason));

  expect(useAppLockStore.getState().enabledUserId).toBe(expectedUserId);
});

describe('Android back while locked', () => {
  let pressBackButton;

  beforeEach(() => {
    pressBackButton = mockBackButton();
    jest.spyOn(BackHandler, 'exitApp').mockReset();
    useAppLockStore.setState({ enabledUserId: USER.id });
  });

  function renderLockedApp() {
    const services = createFakeServices();
    services.biometrics.promptResult = false;
    return renderApp({ services });
  }

  test('leaves the app', async () => {
    await renderLockedApp();

    const isHandled = pressBackButton();

    expect(isHandled).toBe(true);
    expect(BackHandler.exitApp).toHaveBeenCalledTimes(1);
  });

  test('keeps the screen of the push that started the app', async () => {
    requestScreen({ name: 'Ticket', params: { ticketId: 'ticket-1' } });
    await renderLockedApp();

    pressBackButton();

    expect(getCurrentRoute().name).toBe('Ticket');
  });

  test('keeps a sheet that opened behind the lock', async () => {
    const onClose = jest.fn();
    renderWithProviders(<BottomSheet isOpen title="Reply" onClose={onClose} />);
    await screen.findByText('Reply');

    pressBackButton();

    expect(onClose).not.toHaveBeenCalled();
  });
});

test('the prompt of a cold start is in the chosen language', async () => {
  const services = createFakeServices();
  const authenticate = jest.spyOn(services.biometrics, 'authenticate');
  usePreferencesStore.setState({ language: 'ar' });
  useAppLockStore.setState({ enabledUserId: USER.id });

  await renderApp({ services });

  expect(authenticate).toHaveBeenCalledWith({
    promptMessage: i18n.t('security:lock.prompt', { lng: 'ar' }),
    cancelLabel: i18n.t('common:actions.cancel', { lng: 'ar' }),
  });
});
