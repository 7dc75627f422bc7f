import { AxeBuilder } from '@axe-core/playwright';

import { expect } from './support/fixtures';
import { listScenes, test, waitForStableDom } from './support/scenes';

const FAILING_IMPACTS = ['serious', 'critical'];

async function listViolations(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await waitForStableDom(page);
  // Legacy mode analyzes in the page itself, instead of opening a second page for each run.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ colorScheme, id, html, failureSummary })),
    );
}

for (const scene of listScenes()) {
  test(`${scene.id} has no serious accessibility violation`, async ({ page, showScene }) => {
    await showScene(scene);

    const violations = [
      ...(await listViolations(page, 'light')),
      ...(await listViolations(page, 'dark')),
    ];

    expect(violations).toEqual([]);
  });
}
