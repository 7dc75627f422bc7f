import { controlSockets, getDemoSiteUrl, greetVisitor } from './support/chat';
import { expect, test } from './support/fixtures';

const PRESENCE_TIMEOUT_MS = 60_000;

const getLauncher = (page) => page.getByRole('button', { name: 'Chat with us' });
const getInput = (page) => page.getByRole('textbox', { name: 'Message' });

async function openWidget(page, workspace) {
  await page.goto(getDemoSiteUrl(workspace));
  await getLauncher(page).click();
}

async function submitMessage(page, body) {
  await getInput(page).fill(body);
  await getInput(page).press('Enter');
}

async function startChat(page, workspace, body = 'Do you ship to Spain?') {
  await openWidget(page, workspace);
  await submitMessage(page, body);
  await expect(page.getByRole('textbox', { name: 'Email' })).toBeVisible();
}

test('keeps the chat and the typed text across page loads', async ({ page, workspace }) => {
  await startChat(page, workspace);
  await getInput(page).fill('And to Port');

  await page.getByRole('link', { name: 'Pricing' }).click();

  await expect(page.getByRole('log')).toContainText('Do you ship to Spain?');
  await expect(getInput(page)).toHaveValue('And to Port');
});

test('takes an email address when nobody is available', async ({ page, workspace, createApi }) => {
  await startChat(page, workspace);

  await page.getByRole('textbox', { name: 'Email' }).fill('Maya@Brightline.example');
  await page.getByRole('button', { name: 'Reply by email' }).click();

  await expect(page.getByText('If you leave, we’ll reply by email.')).toBeVisible();
  const { items } = await createApi(workspace.agent).get('/chats');
  expect(items[0].visitor.email).toBe('maya@brightline.example');
});

test('explains an invalid email address', async ({ page, workspace }) => {
  await startChat(page, workspace);

  await page.getByRole('textbox', { name: 'Email' }).fill('maya');
  await page.getByRole('button', { name: 'Reply by email' }).click();

  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveAccessibleDescription(
    /Enter an email address/,
  );
});

test('shows an offline notice outside working hours', async ({ page, workspace, createApi }) => {
  await createApi(workspace.admin).patch('/chat-routing', { workingHours: {} });

  await startChat(page, workspace);

  await expect(page.getByText('We’re offline right now.')).toBeVisible();
});

test('shows markup in a message as text', async ({ page, workspace }) => {
  await startChat(page, workspace, 'Is <b>bold</b> allowed?');

  await expect(page.getByRole('log')).toContainText('Is <b>bold</b> allowed?');
});

test('refuses a message over the length limit and keeps it', async ({ page, workspace }) => {
  await openWidget(page, workspace);

  await submitMessage(page, 'a'.repeat(2001));

  await expect(page.getByText('The character limit is 2,000.')).toBeVisible();
  await expect(getInput(page)).toHaveValue('a'.repeat(2001));
});

test("is not affected by the page's CSS", async ({ page, workspace }) => {
  await openWidget(page, workspace);

  await page.addStyleTag({
    content:
      '* { color: red !important; text-transform: uppercase !important } p { display: none }',
  });

  const greeting = page.getByText('Nobody is available right now');
  await expect(greeting).toBeVisible();
  await expect(greeting).toHaveCSS('color', 'rgb(20, 37, 58)');
  await expect(greeting).toHaveCSS('text-transform', 'none');
});

test('moves focus into the panel, and back on Escape', async ({ page, workspace }) => {
  await openWidget(page, workspace);
  await expect(getInput(page)).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(getLauncher(page)).toBeFocused();
});

test('stays closed and counts new messages after a proactive chat is dismissed', async ({
  page,
  workspace,
}) => {
  await page.goto(getDemoSiteUrl(workspace));
  await getLauncher(page).waitFor();
  await greetVisitor(workspace.agent, 'Can I help?');
  await page.getByRole('button', { name: 'Close chat' }).click();
  await page.reload();

  await greetVisitor(workspace.agent, 'I am here if you need me.');

  await expect(getLauncher(page)).toHaveAccessibleName('Chat with us. New messages: 1');
});

test("reports a single-page app's navigation", async ({ page, workspace, createApi }) => {
  await openWidget(page, workspace);

  await page.evaluate(() => window.history.pushState(null, '', '/cart?coupon=secret'));

  const getPageUrl = async () =>
    (await createApi(workspace.agent).get('/visitors')).items[0].pageUrl;
  await expect.poll(getPageUrl).toMatch(/\/cart$/);
});

test('delivers a message once after its connection returns', async ({
  page,
  workspace,
  createApi,
}) => {
  const setIsCut = await controlSockets(page);
  await openWidget(page, workspace);
  await setIsCut(true);
  await submitMessage(page, 'Anyone there?');
  await expect(page.getByText('Not sent')).toBeVisible();

  await setIsCut(false);

  await expect(page.getByText('You’re in the queue.')).toBeVisible();
  const { items } = await createApi(workspace.agent).get('/chats');
  expect(items).toMatchObject([{ unreadCount: 1, lastMessage: { excerpt: 'Anyone there?' } }]);
});

test('sends a heartbeat from a page that is left alone', async ({ page, workspace }) => {
  test.slow();
  const webSocketOpened = page.waitForEvent('websocket');
  await page.goto(getDemoSiteUrl(workspace, '/pricing'));
  const webSocket = await webSocketOpened;

  const frame = await webSocket.waitForEvent('framesent', {
    predicate: ({ payload }) => payload.includes('visitor:heartbeat'),
    timeout: PRESENCE_TIMEOUT_MS,
  });

  expect(frame.payload).toContain('/dev/site/pricing"');
});

test("a visitor's message has the app's outgoing color in the dark theme", async ({
  page,
  workspace,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });

  await startChat(page, workspace, 'Hello');

  await expect(page.getByRole('log').getByText('Hello')).toHaveCSS(
    'background-color',
    'rgb(17, 88, 111)',
  );
});

test.describe('in an Arabic browser', () => {
  test.use({ locale: 'ar-EG' });

  test('has Arabic text and a right-to-left layout', async ({ page, workspace }) => {
    await page.goto(getDemoSiteUrl(workspace));

    await page.getByRole('button', { name: 'تحدّث معنا' }).click();

    await expect(page.getByRole('dialog')).toHaveCSS('direction', 'rtl');
  });

  test('separates the author from the time with a comma', async ({ page, workspace }) => {
    await page.goto(getDemoSiteUrl(workspace));
    await page.getByRole('button', { name: 'تحدّث معنا' }).click();

    await page.getByRole('dialog').getByRole('textbox').fill('مرحبًا');
    await page.keyboard.press('Enter');

    await expect(page.getByRole('log')).toContainText(/، \p{Nd}/u);
  });
});
