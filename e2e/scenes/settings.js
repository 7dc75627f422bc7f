import { openScreen, setOffline } from '../support/app';
import { failRequests, holdRequests, stubResponse } from '../support/network';

const MEMBERSHIPS_PATH = '/me/memberships';

export default [
  { name: 'home', account: 'admin', show: ({ page }) => openScreen(page, 'Settings') },
  {
    name: 'home-offline',
    async show({ page, user }) {
      await openScreen(page, 'Settings');
      await page.getByText(user.email).waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'appearance',
    async show({ page, t }) {
      await openScreen(page, 'Settings');
      await page.getByRole('button', { name: t('settings:appearance.title') }).click();
    },
  },
  { name: 'language', show: ({ page }) => openScreen(page, 'Language') },
  { name: 'privacy', show: ({ page }) => openScreen(page, 'Privacy') },
  {
    name: 'workspace-switch',
    account: 'admin',
    show: ({ page }) => openScreen(page, 'WorkspacePicker'),
  },
  { name: 'workspace-picker', account: 'admin', workspaceId: null },
  {
    name: 'workspace-picker-loading',
    workspaceId: null,
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, MEMBERSHIPS_PATH),
  },
  {
    name: 'workspace-picker-empty',
    workspaceId: null,
    prepare: ({ page }) => stubResponse(page, MEMBERSHIPS_PATH, { items: [] }),
  },
  {
    name: 'workspace-picker-error',
    workspaceId: null,
    prepare: ({ page }) => failRequests(page, MEMBERSHIPS_PATH),
  },
];
