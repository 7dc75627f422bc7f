import { openScreen } from './support/app';
import { addVisitor, controlSockets, getDemoSiteUrl } from './support/chat';
import { expect, test } from './support/fixtures';

async function sendMessage(page, body) {
  await page.getByRole('textbox', { name: 'Message' }).fill(body);
  await page.getByRole('button', { name: 'Send' }).click();
}

test('acceptance check 7: an agent at their cap cannot accept a third chat', async ({
  page,
  workspace,
  openApp,
  createApi,
}) => {
  const api = createApi(workspace.agent);
  await createApi(workspace.admin).patch('/chat-routing', {
    agents: [{ userId: workspace.agent.id, capacityCap: 2 }],
  });
  await api.patch('/me/availability', { online: true });
  await addVisitor(workspace, { messages: ['First'] });
  await addVisitor(workspace, { messages: ['Second'] });
  const { chatId } = await addVisitor(workspace, { messages: ['Third'] });
  await openApp(workspace.agent);
  await page.getByRole('tab', { name: 'Chats' }).click();
  await expect(page.getByText('2 of 2 chats in use')).toBeVisible();

  await page.getByRole('button', { name: 'Accept chat' }).click();

  await expect(page.getByText('Capacity reached')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Waiting' })).toBeVisible();
  expect((await api.get(`/chats/${chatId}`)).status).toBe('queued');
});

test('a proactive chat runs between the widget and the app, and becomes a ticket', async ({
  page,
  context,
  workspace,
  openApp,
}) => {
  test.slow();
  const site = await context.newPage();
  const setIsAppCut = await controlSockets(page);
  await openApp(workspace.agent);
  await openScreen(page, 'Chats');
  await page.getByRole('tab', { name: 'Visitors' }).click();

  await test.step('the visitor appears and changes page', async () => {
    await expect(page.getByText('Nobody is on your site')).toBeVisible();
    await site.goto(getDemoSiteUrl(workspace, '/pricing'));
    await expect(site.getByRole('button', { name: 'Chat with us' })).toBeVisible();
    await expect(page.getByText('/dev/site/pricing', { exact: true })).toBeVisible();
    await site.getByRole('link', { name: 'Returns' }).click();
    await expect(page.getByText('/dev/site/help/returns', { exact: true })).toBeVisible();
  });

  await test.step('the first message opens the widget', async () => {
    await page.getByRole('button', { name: 'Start chat' }).click();
    await sendMessage(page, 'Can I help with a return?');
    await expect(site.getByRole('dialog').getByText('Can I help with a return?')).toBeVisible();
  });

  await test.step('typing shows both ways', async () => {
    await page.getByRole('textbox', { name: 'Message' }).fill('T');
    await expect(site.getByText('Sam Rivera is typing…')).toBeVisible();
    await site.getByRole('textbox', { name: 'Message' }).fill('Y');
    await expect(page.getByTestId('message-list').getByText('typing…')).toBeVisible();
  });

  await test.step('the visitor answers', async () => {
    await sendMessage(site, 'The zip is broken.');
    await expect(page.getByTestId('message-list').getByText('The zip is broken.')).toBeVisible();
  });

  await test.step('a reconnect leaves every message once and in order', async () => {
    await setIsAppCut(true);
    await expect(page.getByRole('alert').filter({ hasText: 'Reconnecting' })).toBeVisible();
    await sendMessage(site, 'Order 4821.');
    await expect(site.getByText('Sending…')).toBeHidden();
    await sendMessage(page, 'We will replace it.');
    await expect(page.getByText('Not delivered')).toBeVisible();
    await setIsAppCut(false);

    const expectedBodies = [/Can I help/, /The zip is broken/, /Order 4821/, /We will replace it/];
    await expect(site.getByRole('log').locator('.bubble')).toHaveText(expectedBodies);
    await expect(page.getByTestId('message-bubble')).toHaveText(expectedBodies.toReversed());
  });

  await test.step('conversion copies the transcript', async () => {
    await page.getByRole('button', { name: 'Convert to ticket' }).click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Maya Okafor');
    await page.getByRole('textbox', { name: 'Email' }).fill('maya@brightline.example');
    await page.getByRole('button', { name: 'Create ticket' }).click();
    await expect(page.getByRole('heading', { name: 'The zip is broken.' })).toBeVisible();
    await expect(page.getByTestId('message-bubble')).toHaveCount(4);
    await expect(site.getByText('We’ll follow up by email.')).toBeVisible();
  });
});

test('going online routes a waiting chat to the agent', async ({ page, workspace, openApp }) => {
  await addVisitor(workspace, { messages: ['Do you ship to Spain?'] });
  await openApp(workspace.agent);
  await openScreen(page, 'Chats');

  await page.getByRole('button', { name: 'Availability: Away' }).click();
  await page.getByRole('radio', { name: 'Online' }).click();

  await expect(page.getByText('1 of 4 chats in use')).toBeVisible();
});
