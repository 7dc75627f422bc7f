import { screen, waitFor } from '@testing-library/react-native';

import { createErrorResponse, fakeApi } from '../../../test/fakeApi';
import { submitForm } from '../../../test/forms';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import ChangePasswordScreen from './ChangePasswordScreen';

// With real timers, a toast's animation updates the tree outside act.
jest.useFakeTimers();

const ROUTE = 'POST /me/password';

function changePassword() {
  renderScreen(ChangePasswordScreen);
  return submitForm(
    { 'Current password': 'old password', 'New password': 'walnut ferry orbit' },
    'Save new password',
  );
}

test('sends both passwords and returns to Settings', async () => {
  fakeApi.on(ROUTE, undefined);

  await changePassword();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(fakeApi.getRequests(ROUTE)[0].body).toEqual({
    currentPassword: 'old password',
    newPassword: 'walnut ferry orbit',
  });
});

test.each([
  ['invalid_password', 'currentPassword', 'Current password', /^Wrong password/],
  ['password_too_short', 'newPassword', 'New password', /too short/],
  ['password_too_long', 'newPassword', 'New password', /too long/],
  ['password_too_common', 'newPassword', 'New password', /too common/],
])('explains %s at the field %s', async (code, field, label, message) => {
  fakeApi.on(ROUTE, createErrorResponse(400, code, { field }));

  await changePassword();

  expect(await screen.findByHintText(message)).toHaveAccessibleName(label);
});
