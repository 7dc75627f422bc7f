import { queryClient } from '../../api/queryClient';
import { navigationRef } from '../../navigation/navigationRef';
import { requestScreen } from '../../store/screenRequestStore';
import { useSocketStore } from '../../store/socketStore';

/** @param {'active' | 'background'} appState react-native-web derives it from page visibility. */
function setAppState(appState) {
  Object.defineProperty(document, 'visibilityState', {
    value: appState === 'active' ? 'visible' : 'hidden',
    configurable: true,
  });
  document.dispatchEvent(new Event('visibilitychange'));
}

/**
 * Publishes `window.covedesk` for Playwright and the browser console. A `window.configureFakes`
 * function that an init script defined runs first, before the app renders.
 */
export function exposeControls(services) {
  window.configureFakes?.(services);
  window.covedesk = {
    fakes: services,
    queryClient,
    requestScreen,
    setAppState,
    getRouteName: () =>
      navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined,
    getSocketStatus: () => useSocketStore.getState().status,
  };
}
