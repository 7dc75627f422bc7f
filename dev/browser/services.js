import { getCalendars, getLocales } from 'expo-localization';

import { showInfoToast } from '../../utils/toast';
import { createFakeServices } from '../fakes';

const DIRECTION_KEY = 'fake-layout-direction';

// As on a phone, the direction is fixed at start and a change reloads the app.
function createBrowserLayoutDirection() {
  const currentDirection = localStorage.getItem(DIRECTION_KEY) ?? 'ltr';
  return {
    getDirection: () => currentDirection,
    async applyDirection(direction) {
      if (direction !== currentDirection) {
        localStorage.setItem(DIRECTION_KEY, direction);
        window.location.reload();
      }
    },
  };
}

/** The fakes, connected to what a browser does have: its locale, network state and tabs. */
export function createBrowserServices() {
  const services = { ...createFakeServices(), layoutDirection: createBrowserLayoutDirection() };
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
