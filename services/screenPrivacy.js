import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

/** Hides the app's content in the app switcher. On Android, that also blocks screenshots. */
export const screenPrivacy = Platform.select({
  ios: {
    enableProtection: () => enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disableProtection: () => disableAppSwitcherProtectionAsync(),
  },
  android: {
    enableProtection: () => preventScreenCaptureAsync(),
    disableProtection: () => allowScreenCaptureAsync(),
  },
});
