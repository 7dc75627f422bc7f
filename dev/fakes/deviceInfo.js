import appConfig from '../../app.json';

/** A test changes the device by assigning to `settings`. */
export function createFakeDeviceInfo(overrides) {
  const settings = {
    deviceName: 'Preview phone',
    platform: 'ios',
    locales: [{ languageCode: 'en', regionCode: 'US' }],
    timeZone: 'UTC',
    uses24HourClock: null,
    firstWeekday: null,
    ...overrides,
  };
  return {
    settings,
    getDeviceName: () => settings.deviceName,
    getPlatform: () => settings.platform,
    getAppVersion: () => appConfig.expo.version,
    getLocales: () => settings.locales,
    getTimeZone: () => settings.timeZone,
    getCalendarSettings: () => ({
      uses24HourClock: settings.uses24HourClock,
      firstWeekday: settings.firstWeekday,
    }),
  };
}
