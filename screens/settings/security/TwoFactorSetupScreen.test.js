import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { mockBackButton } from '../../../test/backButton';
import { fakeApi } from '../../../test/fakeApi';
import { fillField, pressButton } from '../../../test/forms';
import { getCurrentRoute, renderScreen, renderWithProviders } from '../../../test/render';
import RecoveryCodesScreen from './RecoveryCodesScreen';
import TwoFactorSetupScreen from './TwoFactorSetupScreen';

// With real timers, a toast's animation updates the tree outside act.
jest.useFakeTimers();

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

const SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ';
const OTPAUTH_URL = `otpauth://totp/Covedesk?secret=${SECRET}`;
const RECOVERY_CODES = ['ABCD-EFGH-JKLM-NPQR', 'STUV-WXYZ-2345-67AB'];

function renderSetup() {
  return renderScreen(TwoFactorSetupScreen, {
    params: { secret: SECRET, otpauthUrl: OTPAUTH_URL },
    routeNames: ['RecoveryCodes'],
  });
}

test('opens the otpauth link', async () => {
  const { services } = renderSetup();

  await pressButton('Open authenticator app');

  expect(services.links.openedUrls).toEqual([OTPAUTH_URL]);
});

test('says so when no app opens the otpauth link', async () => {
  const { services } = renderSetup();
  services.links.openUrl = () => Promise.reject(new Error('no app handles the scheme otpauth'));

  await pressButton('Open authenticator app');

  expect(await screen.findByText(/^No authenticator app was found/)).toBeOnTheScreen();
});

test('copies the key without spaces', async () => {
  renderSetup();

  await pressButton('Copy key');

  expect(setStringAsync).toHaveBeenLastCalledWith(SECRET);
});

test('shows a QR code of the otpauth link', () => {
  renderSetup();

  const qrCode = screen.getByLabelText('QR code for your authenticator app');
  expect(qrCode.findAllByProps({ value: OTPAUTH_URL })).not.toHaveLength(0);
});

test('opens the recovery codes after a correct code', async () => {
  const params = { recoveryCodes: RECOVERY_CODES };
  fakeApi.on('POST /me/two-factor/enable', params);
  renderSetup();

  await fillField('6-digit code', '123456');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'RecoveryCodes', params }));
});

test('copies the recovery codes, one per line', async () => {
  renderScreen(RecoveryCodesScreen, { params: { recoveryCodes: RECOVERY_CODES } });

  await pressButton('Copy codes');

  expect(setStringAsync).toHaveBeenLastCalledWith('ABCD-EFGH-JKLM-NPQR\nSTUV-WXYZ-2345-67AB');
});

test('Android back does not close the recovery codes', () => {
  const pressBackButton = mockBackButton();
  const { rerender } = renderWithProviders(<></>);
  // The screen mounts after the navigation container, as it does in the app.
  rerender(
    <RecoveryCodesScreen
      navigation={{ isFocused: () => true }}
      route={{ params: { recoveryCodes: RECOVERY_CODES } }}
    />,
  );

  const isHandled = pressBackButton();

  expect(isHandled).toBe(true);
  expect(getCurrentRoute().name).toBe('Tested');
});
