import { stubResponse } from '../support/network';

export default [
  {
    name: 'recovery',
    workspaceId: null,
    async prepare({ page }) {
      // React logs the error that this scene causes.
      await page.addInitScript(() => {
        console.error = () => {};
      });
      await stubResponse(page, '/me/memberships', { items: [null] });
    },
    show: ({ page, t }) => page.getByText(t('errors:crash.restart')).waitFor(),
  },
];
