import { useState } from 'react';

import { useServices } from '../context/ServicesProvider';
import { useAppStateChange } from './useAppStateChange';

/**
 * Returns `readSetting(deviceInfo)`, read again on each return to the foreground, because that is
 * when the user may have changed the system settings.
 */
export function useDeviceSetting(readSetting) {
  const { deviceInfo } = useServices();
  const [value, setValue] = useState(() => readSetting(deviceInfo));

  useAppStateChange((appState) => {
    if (appState === 'active') {
      setValue(readSetting(deviceInfo));
    }
  });

  return value;
}

export function useDeviceTimeZone() {
  return useDeviceSetting((deviceInfo) => deviceInfo.getTimeZone());
}
