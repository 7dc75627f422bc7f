import { openScreen, waitForSocket } from './support/app';
import { expect, test } from './support/fixtures';
import { createApi, createAssignedTicket } from './support/server';
import { createTranslator } from './support/translations';

const arabic = createTranslator('ar-EG');

// A change of direction restarts the app.
async function switchLanguage(page, nativeName) {
  await openScreen(page, 'Language');
  const restart = page.waitForEvent('load');
  await page.getByRole('radio', { name: nativeName, exact: true }).click();
  await restart;
  await waitForSocket(page);
}

async function sortLeftToRight(container, texts) {
  const boxes = await Promise.all(
    texts.map(async (text) => ({
      text,
      ...(await container.getByText(text, { exact: true }).boundingBox()),
    })),
  );
  return boxes.sort((first, second) => first.x - second.x).map(({ text }) => text);
}

test('acceptance check 11: Arabic mirrors the layout and the chips', async ({
  page,
  workspace,
  openApp,
}) => {
  const { status } = await createAssignedTicket(workspace.agent, {
    priority: 'urgent',
    tags: ['vip'],
  });
  const tabLabels = [arabic('settings:tabs.inbox'), arabic('settings:tabs.settings')];
  const chipLabels = [arabic(`inbox:status.${status}`), arabic('inbox:priority.urgent'), 'vip'];
  await openApp(workspace.agent);

  await switchLanguage(page, 'العربية');

  expect(await sortLeftToRight(page.getByRole('tablist'), tabLabels)).toEqual(
    tabLabels.toReversed(),
  );
  expect(await sortLeftToRight(page.getByTestId('ticket-row'), chipLabels)).toEqual(
    chipLabels.toReversed(),
  );
});

test('the chosen language is saved to the profile', async ({ page, workspace, openApp }) => {
  await openApp(workspace.agent);

  await switchLanguage(page, 'العربية');

  await expect.poll(() => createApi(workspace.agent).get('/me')).toMatchObject({ locale: 'ar' });
});

test('switching to Arabic and back keeps the session and a draft', async ({
  page,
  workspace,
  openApp,
}) => {
  const { id: ticketId } = await createAssignedTicket(workspace.agent);
  const composer = page.getByRole('textbox', { name: 'Public reply' });
  await openApp(workspace.agent);
  await openScreen(page, 'Ticket', { ticketId });
  await composer.fill('The refund is on its way.');

  await switchLanguage(page, 'العربية');
  await switchLanguage(page, 'English');

  await openScreen(page, 'Ticket', { ticketId });
  await expect(composer).toHaveValue('The refund is on its way.');
});

test('the dark appearance survives a restart', async ({ page, workspace, openApp }) => {
  await openApp(workspace.agent);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Appearance' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();

  await page.reload();

  const tabBar = page.getByRole('tablist').filter({ hasText: 'Settings' });
  await expect(tabBar).toHaveCSS('background-color', 'rgb(20, 34, 53)');
});
