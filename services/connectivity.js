import { addEventListener, configure } from '@react-native-community/netinfo';

export const connectivity = {
  /** Calls `listener(isConnected)` on each network change. Returns the function that stops it. */
  subscribe(listener) {
    // NetInfo's reachability check polls a third-party host. The app probes its own server instead.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
