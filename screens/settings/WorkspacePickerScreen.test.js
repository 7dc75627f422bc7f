import { screen, userEvent } from '@testing-library/react-native';

import { useWorkspaceStore } from '../../store/workspaceStore';
import { MEMBERSHIP } from '../../test/account';
import { getCurrentRoute, renderScreen, setOffline } from '../../test/render';
import WorkspacePickerScreen from './WorkspacePickerScreen';

jest.mock('../../hooks/useUnreadCounts', () => ({ useUnreadCounts: () => ({ 'workspace-2': 3 }) }));

const memberships = [
  MEMBERSHIP,
  { workspaceId: 'workspace-2', workspaceName: 'Harbor', role: 'admin' },
];

const findWorkspace = (name) => screen.findByRole('button', { name });

test('lists each workspace with its role and unread count', async () => {
  renderScreen(WorkspacePickerScreen, { memberships });

  expect(await findWorkspace('Northwind Support · Agent · Current')).toBeVisible();
  expect(await findWorkspace('Harbor · Admin · 3 unread notifications')).toBeVisible();
});

test('choosing another workspace makes it active', async () => {
  renderScreen(WorkspacePickerScreen, { memberships });

  await userEvent.press(await findWorkspace(/^Harbor/));

  expect(useWorkspaceStore.getState().workspaceId).toBe('workspace-2');
});

test('choosing the active workspace opens its inbox', async () => {
  renderScreen(WorkspacePickerScreen, { memberships });

  await userEvent.press(await findWorkspace(/^Northwind Support/));

  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Inbox' } });
});

test('other workspaces are disabled while offline', async () => {
  renderScreen(WorkspacePickerScreen, { memberships });
  const otherWorkspace = await findWorkspace(/^Harbor/);

  await setOffline(true);

  expect(otherWorkspace).toBeDisabled();
});

test('tells a user without a workspace to ask for an invite', async () => {
  renderScreen(WorkspacePickerScreen, { memberships: [] });

  expect(await screen.findByText('Ask your workspace admin for an invite.')).toBeVisible();
});
