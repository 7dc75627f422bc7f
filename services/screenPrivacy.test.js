import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { screenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

function listNativeCalls() {
  return Object.entries(ScreenCapture).flatMap(
    ([name, { mock }]) => mock?.calls.map((callArguments) => [name, ...callArguments]) ?? [],
  );
}

beforeEach(() => jest.clearAllMocks());

test('enables the full blur on iOS and the secure window flag on Android', async () => {
  await screenPrivacy.enableProtection();

  expect(listNativeCalls()).toEqual([
    Platform.select({
      ios: ['enableAppSwitcherProtectionAsync', 1],
      android: ['preventScreenCaptureAsync'],
    }),
  ]);
});

test('disables the protection of its platform', async () => {
  await screenPrivacy.disableProtection();

  expect(listNativeCalls()).toEqual([
    Platform.select({
      ios: ['disableAppSwitcherProtectionAsync'],
      android: ['allowScreenCaptureAsync'],
    }),
  ]);
});
