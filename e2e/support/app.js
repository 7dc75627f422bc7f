import { Buffer } from 'node:buffer';

import { dir as getDirection } from 'i18next';

import { PREVIEW_URL, SERVER_URL } from './environment';
import { getAppLanguage } from './translations';

function createStorageEntries({ user, workspaceId, locale, timezoneId }) {
  const languageCode = getAppLanguage(locale);
  const serializeStore = (state) => JSON.stringify({ state, version: 0 });
  return {
    installed: 'true',
    'fake-layout-direction': getDirection(languageCode),
    'fake-secure-storage.session': JSON.stringify({
      serverUrl: SERVER_URL,
      token: user?.token,
      userId: user?.id,
    }),
    ...(user && {
      workspace: serializeStore({ workspaceId }),
      'profile-sync': serializeStore({ locale: languageCode, timezone: timezoneId }),
    }),
  };
}

/** Loads the app as a device on which `user` signed in earlier. Without `user` it is signed out. */
export async function loadApp(
  page,
  user,
  { configureFakes, workspaceId = user?.workspaceId, ...device },
) {
  const entries = createStorageEntries({ user, workspaceId, ...device });
  await page.addInitScript(
    ([previewUrl, initialEntries]) => {
      // Only the first load is prepared, so that a reload is a restart.
      if (window.location.origin === previewUrl && !localStorage.getItem('installed')) {
        Object.entries(initialEntries).forEach(([key, value]) => localStorage.setItem(key, value));
      }
    },
    [PREVIEW_URL, entries],
  );
  if (configureFakes) {
    await page.addInitScript(`window.configureFakes = ${configureFakes}`);
  }
  await page.goto(PREVIEW_URL);
  await page.getByRole('heading').first().waitFor();
  if (workspaceId) {
    await waitForSocket(page);
  }
  return page;
}

export async function waitForSocket(page) {
  await page.waitForFunction(() => window.covedesk?.getSocketStatus() === 'connected');
}

export async function waitForIdleQueries(page) {
  await page.waitForFunction(() => {
    // The server's own pages have no window.covedesk.
    const queryClient = window.covedesk?.queryClient;
    return !queryClient?.isFetching();
  });
}

export async function openScreen(page, name, params) {
  await page.evaluate((request) => window.covedesk.requestScreen(request), { name, params });
  await page.waitForFunction((routeName) => window.covedesk.getRouteName() === routeName, name);
}

/** @param {'active' | 'background'} appState */
export async function setAppState(page, appState) {
  await page.evaluate((state) => window.covedesk.setAppState(state), appState);
}

// Unlike route.fetch, Node's fetch does not fail when the test ends while a font is loading.
async function servePreviewFile(route) {
  const response = await fetch(route.request().url());
  await route.fulfill({
    status: response.status,
    contentType: response.headers.get('content-type') ?? undefined,
    body: Buffer.from(await response.arrayBuffer()),
  });
}

/** Cuts or restores the device's network. The preview's own files still load, as on a phone. */
export async function setOffline(page, isOffline) {
  if (isOffline) {
    // Chromium treats a fulfilled page as public, so it needs this permission to call loopback.
    await page.context().grantPermissions(['local-network-access'], { origin: PREVIEW_URL });
    // The route is never removed, because that would race with the requests that it is serving.
    await page.route(`${PREVIEW_URL}/**`, servePreviewFile);
  }
  await page.context().setOffline(isOffline);
}
