import path from 'node:path';

import { ROOT_DIRECTORY } from './support/environment';
import { listScenes, test } from './support/scenes';

for (const scene of listScenes()) {
  test(scene.id, async ({ context, page, showScene }, { project }) => {
    const devtools = await context.newCDPSession(page);
    await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: project.metadata.insets });

    await showScene(scene);

    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, 'screenshots', `${scene.id}.${project.name}.png`),
    });
  });
}
