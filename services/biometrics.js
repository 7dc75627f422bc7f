import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';

export const biometrics = {
  /** @returns {Promise<'available' | 'not_enrolled' | 'no_hardware'>} */
  async getAvailability() {
    if (!(await hasHardwareAsync())) {
      return 'no_hardware';
    }
    return (await isEnrolledAsync()) ? 'available' : 'not_enrolled';
  },

  /** Resolves with false for every kind of failure, so that the caller can offer the password. */
  authenticate({ promptMessage, cancelLabel }) {
    // The fallback is the account's password, never the device's passcode.
    const options = { promptMessage, cancelLabel, disableDeviceFallback: true, fallbackLabel: '' };
    return authenticateAsync(options).then(
      ({ success }) => success,
      () => false,
    );
  },
};
