import { createFakeAppearance } from './appearance';
import { createFakeBiometrics } from './biometrics';
import { createFakeConnectivity } from './connectivity';
import { createFakeDeviceInfo } from './deviceInfo';
import FakeDateTimePicker from './FakeDateTimePicker';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeLayoutDirection } from './layoutDirection';
import { createFakeLinks } from './links';
import { createFakePickers } from './pickers';
import { createFakePush } from './push';
import { createFakeScreenPrivacy } from './screenPrivacy';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeUncaughtErrors } from './uncaughtErrors';

/** Both the preview and Jest use these, so creating one must not need a browser. */
export function createFakeServices() {
  return {
    appearance: createFakeAppearance(),
    biometrics: createFakeBiometrics(),
    connectivity: createFakeConnectivity(),
    DateTimePicker: FakeDateTimePicker,
    deviceInfo: createFakeDeviceInfo(),
    files: createFakeFiles(),
    haptics: createFakeHaptics(),
    layoutDirection: createFakeLayoutDirection(),
    links: createFakeLinks(),
    pickers: createFakePickers(),
    push: createFakePush(),
    screenPrivacy: createFakeScreenPrivacy(),
    secureStorage: createFakeSecureStorage(),
    uncaughtErrors: createFakeUncaughtErrors(),
  };
}
