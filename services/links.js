import * as Linking from 'expo-linking';

export const links = {
  /** Rejects if no installed app handles `url`. */
  openUrl: (url) => Linking.openURL(url),
  openSystemSettings: () => Linking.openSettings(),

  /** Returns the link that started the app, and null from then on, also after a reload. */
  consumeInitialUrl() {
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return url;
  },

  /** Calls `listener(url)` for each link to the running app. Returns the function that stops it. */
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      // The native module keeps each incoming link as the initial URL.
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
