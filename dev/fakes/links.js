export function createFakeLinks() {
  const listeners = new Set();
  const links = {
    initialUrl: null,
    openedUrls: [],
    systemSettingsOpenCount: 0,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
    consumeInitialUrl() {
      const url = links.initialUrl;
      links.initialUrl = null;
      return url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    receiveUrl: (url) => listeners.forEach((listener) => listener(url)),
  };
  return links;
}
