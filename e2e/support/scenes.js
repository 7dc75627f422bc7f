import { readdirSync } from 'node:fs';
import path from 'node:path';

import { waitForIdleQueries } from './app';
import { ROOT_DIRECTORY } from './environment';
import { test as baseTest } from './fixtures';
import { createApi, createWorkspace } from './server';
import { createTranslator } from './translations';

const SCENES_DIRECTORY = path.join(ROOT_DIRECTORY, 'e2e/scenes');
const STABLE_FRAME_COUNT = 10;

/**
 * @typedef {object} Scene One state of one screen.
 * @property {string} name
 * @property {string | null} [account] A key of dev/accounts.json, or null for a signed-out app.
 * @property {boolean} [isIsolated] Takes `account` from a new workspace, not the sample data.
 * @property {boolean} [isLoading] The scene holds a request, so its queries never settle.
 * @property {string | null} [workspaceId] Null starts the app at the workspace picker.
 * @property {Function} [configureFakes] Runs in the page with the fake services, before the app.
 * @property {Function} [prepare] Runs before the app loads, with `{page, api, t, user, workspace}`.
 * @property {Function} [show] Runs after the app has loaded, with the same argument.
 */

/** Returns the scenes of every file in e2e/scenes, each with the id "AREA/NAME". */
export function listScenes() {
  return readdirSync(SCENES_DIRECTORY).flatMap((fileName) =>
    require(path.join(SCENES_DIRECTORY, fileName)).default.map((scene) => ({
      ...scene,
      id: `${path.basename(fileName, '.js')}/${scene.name}`,
    })),
  );
}

/** Waits until fonts and images have loaded and the markup has stopped changing. */
export async function waitForStableDom(page) {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      [...document.images].every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.evaluate(async (requiredFrameCount) => {
    let previousHtml;
    let stableFrameCount = 0;
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      const html = document.body.innerHTML;
      stableFrameCount = html === previousHtml ? stableFrameCount + 1 : 0;
      previousHtml = html;
    }
  }, STABLE_FRAME_COUNT);
}

export const test = baseTest.extend({
  async showScene({ page, locale, openApp, signInAccount }, provide) {
    await provide(async ({ account = 'agent', configureFakes, workspaceId, ...scene }) => {
      const workspace = scene.isIsolated ? await createWorkspace() : undefined;
      const user = account && (workspace?.[account] ?? (await signInAccount(account)));
      const sceneContext = {
        page,
        user,
        workspace,
        api: createApi(user),
        t: createTranslator(locale),
      };

      await scene.prepare?.(sceneContext);
      await openApp(user, { configureFakes, workspaceId });
      await scene.show?.(sceneContext);

      if (!scene.isLoading) {
        await waitForIdleQueries(page);
      }
      await waitForStableDom(page);
    });
  },
});
