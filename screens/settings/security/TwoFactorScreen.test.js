import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { pressButton, submitForm } from '../../../test/forms';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import TwoFactorScreen from './TwoFactorScreen';

// With real timers, a toast's animation updates the tree outside act.
jest.useFakeTimers();

const PROOF_FIELDS = { Password: 'walnut ferry orbit', 'Authenticator or recovery code': '123456' };
const ENABLED_STATUS = { isEnabled: true, recoveryCodeCount: 10 };
const DISABLED_STATUS = { isEnabled: false, recoveryCodeCount: 0 };

function renderTwoFactor(status) {
  fakeApi.on('GET /me/two-factor', status);
  renderScreen(TwoFactorScreen, { routeNames: ['TwoFactorSetup', 'RecoveryCodes'] });
}

test('opens the setup after the password is confirmed', async () => {
  const params = { secret: 'JBSWY3DP', otpauthUrl: 'otpauth://totp/Covedesk?secret=JBSWY3DP' };
  fakeApi.on('POST /me/two-factor/enroll', params);
  renderTwoFactor(DISABLED_STATUS);
  await pressButton('Set up two-factor sign-in');

  await submitForm({ Password: 'walnut ferry orbit' }, 'Continue');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'TwoFactorSetup', params }));
});

test('shows new recovery codes after password and code', async () => {
  const params = { recoveryCodes: ['ABCD-EFGH-JKLM-NPQR'] };
  fakeApi.on('POST /me/two-factor/recovery-codes', params);
  renderTwoFactor(ENABLED_STATUS);
  await pressButton(/^Get new recovery codes/);

  await submitForm(PROOF_FIELDS, 'Get new codes');

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'RecoveryCodes', params }));
});

test('turns two-factor off with password and code', async () => {
  fakeApi.on('POST /me/two-factor/disable', () =>
    fakeApi.on('GET /me/two-factor', DISABLED_STATUS),
  );
  renderTwoFactor(ENABLED_STATUS);
  await pressButton('Turn off two-factor sign-in');

  await submitForm(PROOF_FIELDS, 'Turn off');

  expect(await screen.findByText('Add a second step')).toBeOnTheScreen();
  expect(fakeApi.getRequests('POST /me/two-factor/disable')[0].body).toEqual({
    password: 'walnut ferry orbit',
    code: '123456',
  });
});

test('shows the tries left after a wrong code', async () => {
  const refusal = { field: 'code', details: { remainingAttemptCount: 1 } };
  fakeApi.on('POST /me/two-factor/disable', createErrorResponse(400, 'invalid_code', refusal));
  renderTwoFactor(ENABLED_STATUS);
  await pressButton('Turn off two-factor sign-in');

  await submitForm(PROOF_FIELDS, 'Turn off');

  expect(await screen.findByText('Invalid code. 1 try left.')).toBeOnTheScreen();
});

test('warns when few recovery codes are left', async () => {
  renderTwoFactor({ isEnabled: true, recoveryCodeCount: 3 });

  expect(await screen.findByText(/^You’re running out of recovery codes/)).toBeOnTheScreen();
});
