import { openScreen, setAppState } from './support/app';
import { getButton, getField, getInboxHeading } from './support/auth';
import { expect, test } from './support/fixtures';
import { createAssignedTicket } from './support/server';

const getLockScreen = (page) => page.getByRole('dialog', { name: 'Covedesk is locked' });

function setPromptResult(page, promptResult) {
  return page.evaluate((result) => {
    window.covedesk.fakes.biometrics.promptResult = result;
  }, promptResult);
}

// Only the prompt that turns the lock on succeeds.
test.beforeEach(async ({ page, workspace, openApp }) => {
  await openApp(workspace.agent, {
    configureFakes: (fakes) => {
      fakes.biometrics.promptResult = false;
    },
  });
  await openScreen(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: 'Biometric lock' });
  await setPromptResult(page, true);
  await lockSwitch.click();
  await expect(lockSwitch).toBeChecked();
  await setPromptResult(page, false);
});

test('a restart locks the app until the correct password', async ({ page, workspace }) => {
  await page.reload();
  await getField(page, 'Password').fill('not the password');
  await getButton(page, 'Unlock').click();
  await expect(getLockScreen(page)).toContainText('Wrong password');
  await expect(getInboxHeading(page)).toBeHidden();

  await getField(page, 'Password').fill(workspace.agent.password);
  await getButton(page, 'Unlock').click();

  await expect(getInboxHeading(page)).toBeVisible();
});

test('a draft survives the lock after 60 seconds in the background', async ({
  page,
  workspace,
}) => {
  const ticket = await createAssignedTicket(workspace.agent);
  await openScreen(page, 'Ticket', { ticketId: ticket.id });
  await page.getByRole('textbox').fill('Your refund is on its way');

  await setAppState(page, 'background');
  await page.clock.setSystemTime(Date.now() + 60_000);
  await setAppState(page, 'active');
  await expect(getField(getLockScreen(page), 'Password')).toBeVisible();
  await setPromptResult(page, true);
  await getButton(page, 'Use face or fingerprint').click();

  await expect(page.getByRole('textbox')).toHaveValue('Your refund is on its way');
});
