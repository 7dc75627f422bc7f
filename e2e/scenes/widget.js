import { getDemoSiteUrl, greetVisitor } from '../support/chat';

// The widget's text comes from the server, so these scenes find its parts without their names.
const getLauncher = (page) => page.locator('covedesk-widget').getByRole('button');

async function showSite({ page, workspace }) {
  await page.goto(getDemoSiteUrl(workspace));
  await getLauncher(page).waitFor();
}

async function showPanel(context) {
  await showSite(context);
  await getLauncher(context.page).click();
}

async function showQueuedChat(context) {
  const { page } = context;
  await showPanel(context);
  await page.getByRole('textbox').fill('Do you ship to the Canary Islands?');
  await page.keyboard.press('Enter');
  await page.locator('input[type=email]').waitFor();
}

async function showActiveChat(context) {
  await showQueuedChat(context);
  const chatId = await greetVisitor(
    context.user,
    'We do! It takes about five working days.',
    'The rates are at https://northwind.example/shipping.',
  );
  await context.page.getByText('The rates are at').waitFor();
  return chatId;
}

const scenes = [
  { name: 'launcher', show: showSite },
  {
    name: 'greeting',
    prepare: ({ api }) => api.patch('/me/availability', { online: true }),
    show: showPanel,
  },
  { name: 'conversation', show: showActiveChat },
  {
    name: 'desktop',
    async show(context) {
      await context.page.setViewportSize({ width: 1280, height: 800 });
      await showActiveChat(context);
    },
  },
  {
    name: 'offline',
    prepare: ({ api }) =>
      api.patch('/chat-routing', { workingHours: { monday: ['09:00', '09:01'] } }),
    show: showQueuedChat,
  },
  {
    name: 'email-saved',
    async show(context) {
      await showQueuedChat(context);
      const emailInput = context.page.locator('input[type=email]');
      await emailInput.fill('maya@brightline.example');
      await emailInput.press('Enter');
      await emailInput.waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'ended',
    async show(context) {
      await context.api.post(`/chats/${await showActiveChat(context)}/end`);
      await context.page.locator('[data-chat-status=ended]').waitFor();
    },
  },
];

export default scenes.map((scene) => ({ isIsolated: true, account: 'admin', ...scene }));
