import { openScreen, setOffline } from './support/app';
import { getButton, getField } from './support/auth';
import { expect, test } from './support/fixtures';
import { createSession } from './support/server';

const REVOCATION_MESSAGE = 'This device was signed out';

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('acceptance check 10: revoking device B from device A returns B to Sign in', async ({
  page,
  workspace,
  openApp,
  openSecondDevice,
}) => {
  const secondSession = await createSession(workspace.agent, 'Pixel 10');
  const secondPage = await openSecondDevice(secondSession);
  await openApp(workspace.agent);
  await openScreen(page, 'Settings');
  await page.getByRole('button', { name: 'Active sessions' }).click();

  await getButton(page, 'Revoke Pixel 10').click();

  await expect(getButton(secondPage, 'Sign in')).toBeVisible();
  await expect(secondPage.getByText(REVOCATION_MESSAGE)).toBeVisible();
  await expect.poll(() => readStorage(secondPage)).not.toContain(secondSession.token);
  await expect.poll(() => readStorage(secondPage)).not.toContain(workspace.workspaceId);
});

test('a device without a socket learns of its revocation within 60 seconds', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  await page.clock.install();
  await openApp(workspace.agent, { workspaceId: null });
  await expect(page.getByText(workspace.workspaceName)).toBeVisible();

  await createApi(await createSession(workspace.agent)).delete('/sessions');
  await page.clock.fastForward(60_000);

  await expect(page.getByText(REVOCATION_MESSAGE)).toBeVisible();
});

test('changing the password signs out the other device', async ({
  page,
  workspace,
  openApp,
  openSecondDevice,
}) => {
  const secondPage = await openSecondDevice(await createSession(workspace.agent));
  await openApp(workspace.agent);
  await openScreen(page, 'ChangePassword');

  await getField(page, 'Current password').fill(workspace.agent.password);
  await getField(page, 'New password').fill('walnut ferry orbit 61');
  await getButton(page, 'Save new password').click();

  await expect(page.getByText('Password changed.')).toBeVisible();
  await expect(secondPage.getByText(REVOCATION_MESSAGE)).toBeVisible();
});

test('signing out offline revokes the session on the next connection', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const otherDeviceApi = createApi(await createSession(workspace.agent));
  const countSessions = async () => (await otherDeviceApi.get('/sessions')).items.length;
  await openApp(workspace.agent);
  await openScreen(page, 'Settings');
  await setOffline(page, true);

  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => readStorage(page)).not.toContain(workspace.agent.id);
  expect(await countSessions()).toBe(2);
  await page.reload();
  await setOffline(page, false);
  await expect.poll(countSessions).toBe(1);
});
