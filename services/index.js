import DateTimePicker from '@react-native-community/datetimepicker';

import { appearance } from './appearance';
import { biometrics } from './biometrics';
import { connectivity } from './connectivity';
import { deviceInfo } from './deviceInfo';
import { files } from './files';
import { haptics } from './haptics';
import { layoutDirection } from './layoutDirection';
import { links } from './links';
import { pickers } from './pickers';
import { push } from './push';
import { screenPrivacy } from './screenPrivacy';
import { secureStorage } from './secureStorage';
import { uncaughtErrors } from './uncaughtErrors';

/** Everything that needs a phone. Components get it from useServices. */
export const deviceServices = {
  appearance,
  biometrics,
  connectivity,
  DateTimePicker,
  deviceInfo,
  files,
  haptics,
  layoutDirection,
  links,
  pickers,
  push,
  screenPrivacy,
  secureStorage,
  uncaughtErrors,
};
