import { getCalendars, getLocales } from 'expo-localization';

import { showInfoToast } from '../../utils/toast';
import { createFakeServices } from '../fakes';
import { layoutDirection } from './layoutDirection';

/** The fakes, connected to what a browser does have: its locale, network state and tabs. */
export function createBrowserServices() {
  const services = { ...createFakeServices(), layoutDirection };
  const { connectivity, deviceInfo, links, push } = services;

  Object.assign(deviceInfo.settings, {
    locales: getLocales(),
    timeZone: getCalendars()[0].timeZone,
  });

  window.addEventListener('online', () => connectivity.setConnected(true));
  window.addEventListener('offline', () => connectivity.setConnected(false));

  // Tests read what the fakes record instead.
  if (!navigator.webdriver) {
    links.openUrl = async (url) => window.open(url, '_blank', 'noopener');
    push.displayBanner = ({ title, data }) =>
      showInfoToast(title, { label: 'Open', onPress: () => push.tapNotification(data) });
  }

  return services;
}
