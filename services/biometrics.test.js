import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

import { biometrics } from './biometrics';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const LABELS = { promptMessage: 'Confirm it’s you', cancelLabel: 'Cancel' };

test.each([
  [true, true, 'available'],
  [true, false, 'not_enrolled'],
  [false, false, 'no_hardware'],
])('with hardware %s and enrollment %s reports %s', async (hasHardware, isEnrolled, expected) => {
  hasHardwareAsync.mockResolvedValue(hasHardware);
  isEnrolledAsync.mockResolvedValue(isEnrolled);

  expect(await biometrics.getAvailability()).toBe(expected);
});

test('resolves with true after a successful prompt', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  expect(await biometrics.authenticate(LABELS)).toBe(true);
});

test('prompts with the given labels and without the device passcode', async () => {
  authenticateAsync.mockResolvedValue({ success: true });

  await biometrics.authenticate(LABELS);

  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ ...LABELS, disableDeviceFallback: true }),
  );
});

test.each(['user_cancel', 'system_cancel', 'lockout', 'not_enrolled', 'unknown: -1004'])(
  'resolves with false after the error %s',
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await biometrics.authenticate(LABELS)).toBe(false);
  },
);

test('resolves with false when the native module rejects', async () => {
  authenticateAsync.mockRejectedValue(new Error('the current activity is unavailable'));

  expect(await biometrics.authenticate(LABELS)).toBe(false);
});
