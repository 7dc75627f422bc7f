import * as Application from 'expo-application';
import * as Device from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

export const deviceInfo = {
  // The model comes first: since iOS 16, every phone's deviceName is "iPhone".
  getDeviceName: () => Device.modelName ?? Device.deviceName ?? Platform.OS,
  getPlatform: () => Platform.OS,
  getAppVersion: () => Application.nativeApplicationVersion,
  getLocales: () => getLocales(),
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',

  /** A setting that the device does not report is null. In `firstWeekday`, 0 is Sunday. */
  getCalendarSettings() {
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      uses24HourClock: uses24hourClock,
      firstWeekday: firstWeekday ? firstWeekday - 1 : null,
    };
  },
};
