import { openScreen } from './support/app';
import {
  enableTwoFactor,
  generateCode,
  getButton,
  getField,
  getInboxHeading,
  signIn,
} from './support/auth';
import { expect, test } from './support/fixtures';

const RECOVERY_CODE_PATTERN = /[A-Z2-7]{4}(?:-[A-Z2-7]{4}){3}/;

test('acceptance check 1: five wrong codes disable the code field for 5 minutes', async ({
  page,
  workspace,
  openApp,
}) => {
  const { secret } = await enableTwoFactor(workspace.agent);
  const wrongCode = generateCode(secret, -100);
  const codeField = getField(page, '6-digit code');
  const startTime = Date.now();
  await page.clock.setFixedTime(startTime);
  await openApp(null);
  await signIn(page, workspace.agent);

  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await codeField.pressSequentially(wrongCode);
    await expect(page.getByText(`Invalid code. ${triesLeft} left.`)).toBeVisible();
  }
  await codeField.pressSequentially(wrongCode);

  await expect(page.getByRole('alert')).toContainText('Too many wrong codes');
  await page.clock.setFixedTime(startTime + 299_000);
  await expect(page.getByText('You can try again in 0:01.')).toBeVisible();
  await expect(codeField).toBeDisabled();
  await page.clock.setFixedTime(startTime + 300_000);
  await expect(codeField).toBeEnabled();
});

test('an agent signs in with an authenticator code', async ({ page, workspace, openApp }) => {
  const { secret } = await enableTwoFactor(workspace.agent);
  await openApp(null);
  await signIn(page, workspace.agent);

  await getField(page, '6-digit code').fill(generateCode(secret, 1));

  await expect(getInboxHeading(page)).toBeVisible();
});

test('enrollment gives ten recovery codes that sign in', async ({
  page,
  workspace,
  openApp,
  openSecondDevice,
}) => {
  await openApp(workspace.agent);
  await openScreen(page, 'Settings');
  await page.getByRole('button', { name: 'Two-factor sign-in' }).click();
  await getButton(page, 'Set up two-factor sign-in').click();
  await getField(page, 'Password').fill(workspace.agent.password);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Open authenticator app').click();
  const [otpauthUrl] = await page.evaluate(() => window.covedesk.fakes.links.openedUrls);
  await getField(page, '6-digit code').fill(
    generateCode(new URL(otpauthUrl).searchParams.get('secret')),
  );
  const recoveryCodes = (await page.getByText(RECOVERY_CODE_PATTERN).textContent()).split('\n');
  expect(recoveryCodes).toHaveLength(10);

  const secondPage = await openSecondDevice(null);
  await signIn(secondPage, workspace.agent);
  await getButton(secondPage, 'Use a recovery code').click();
  await getField(secondPage, 'Recovery code').fill(recoveryCodes[0]);
  await getButton(secondPage, 'Verify').click();

  await expect(getInboxHeading(secondPage)).toBeVisible();
});
