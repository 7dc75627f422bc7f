import { getButton, getField, getInboxHeading, signIn, waitForPasswordLink } from './support/auth';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'walnut ferry orbit 61';

test('an agent signs in with the email in any case', async ({ page, workspace, openApp }) => {
  const { email, password } = workspace.agent;
  await openApp(null);

  await signIn(page, { email: ` ${email.toUpperCase()} `, password });

  await expect(getInboxHeading(page)).toBeVisible();
});

test('an unknown account gets the invite message', async ({ page, openApp }) => {
  await openApp(null);

  await signIn(page, { email: 'nobody@northwind.example', password: NEW_PASSWORD });

  await expect(
    page.getByText('No account found. Ask your workspace admin for an invite.'),
  ).toBeVisible();
});

test('an agent resets the password through the emailed link', async ({
  page,
  context,
  workspace,
  openApp,
}) => {
  const { email } = workspace.agent;
  await openApp(null);
  await getField(page, 'Work email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send reset link').click();

  const browserTab = await context.newPage();
  await browserTab.goto(await waitForPasswordLink(workspace.agent));
  await browserTab.getByLabel('New password').fill(NEW_PASSWORD);
  await getButton(browserTab, 'Save password').click();
  await expect(browserTab.getByRole('link', { name: 'Open Covedesk' })).toBeVisible();
  await browserTab.close();

  await getButton(page, 'Back to sign in').click();
  await signIn(page, { email, password: NEW_PASSWORD });
  await expect(getInboxHeading(page)).toBeVisible();
});

test('the password page shows the password on request', async ({ page, workspace, createApi }) => {
  await createApi().post('/auth/reset', { email: workspace.agent.email });
  await page.goto(await waitForPasswordLink(workspace.agent));

  await page.getByLabel('Show password').check();

  await expect(page.getByLabel('New password')).toHaveAttribute('type', 'text');
});
