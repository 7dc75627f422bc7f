import * as Linking from 'expo-linking';

export const links = {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),
  /** Resolves with the link that started the app, or null. */
  getInitialUrl: () => Linking.getInitialURL(),

  /** Calls `listener(url)` for each link to the running app. Returns the function that stops it. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
