import { openScreen, setOffline, waitForSocket } from '../support/app';
import { addVisitor, answerChat, controlSockets, greetVisitor } from '../support/chat';
import { failRequests, holdRequests, stubResponse } from '../support/network';

const NOAH = { name: 'Noah Becker', email: 'noah@becker.example' };
const LONG_CONTACT = {
  name: 'Maximiliane Charlotte von Hohenberg-Schwarzenfeld',
  email: 'maximiliane.von.hohenberg-schwarzenfeld@einkauf.bergsport.example',
};

function addWaitingVisitor(workspace) {
  return addVisitor(workspace, { messages: ['Do you ship to the Canary Islands?'] });
}

async function addAnsweredVisitor({ workspace, user }, contact = NOAH) {
  const visitor = await addVisitor(workspace, {
    contact,
    timezone: 'Europe/Vienna',
    path: '/products/trail-pack',
    messages: ['Hi! Does the Trail Pack fit a 16-inch laptop?'],
  });
  await answerChat(
    user,
    visitor.chatId,
    'It does. The padded sleeve takes laptops up to 16 inches.',
  );
  return visitor;
}

async function addBusySite(context) {
  const { workspace } = context;
  await addVisitor(workspace, {
    timezone: 'America/Sao_Paulo',
    contact: { name: 'Rafael Costa', email: 'rafael@costa.example' },
  });
  await addVisitor(workspace, { timezone: 'Asia/Tokyo', path: '/checkout/payment' });
  await addWaitingVisitor(workspace);
  await addAnsweredVisitor(
    { workspace, user: workspace.secondAgent },
    { name: 'Kim Park', email: 'kim@park.example' },
  );
  await addAnsweredVisitor(context, LONG_CONTACT);
  const noah = await addAnsweredVisitor(context);
  await noah.sendMessage('And is it small enough for hand luggage?');
}

const pressButton = ({ page, t }, key) => page.getByRole('button', { name: t(key) }).click();
const showChats = ({ page }) => openScreen(page, 'Chats');
const showRouting = ({ page }) => openScreen(page, 'ChatRouting');
const showThread = ({ page }, { chatId }) => openScreen(page, 'Chat', { chatId });
const getComposer = ({ page, t }) => page.getByRole('textbox', { name: t('chats:composer.label') });

async function showVisitors({ page, t }) {
  await openScreen(page, 'Chats');
  await page.getByRole('tab', { name: t('chats:tabs.visitors') }).click();
}

async function showActiveThread(context, contact) {
  const visitor = await addAnsweredVisitor(context, contact);
  await showThread(context, visitor);
  await getComposer(context).waitFor();
  return visitor;
}

const scenes = [
  { name: 'list', prepare: addBusySite, show: showChats },
  { name: 'list-empty', show: showChats },
  {
    name: 'list-loading',
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, '/chats'),
    show: showChats,
  },
  { name: 'list-error', prepare: ({ page }) => failRequests(page, '/chats'), show: showChats },
  {
    name: 'list-offline',
    prepare: addBusySite,
    async show({ page, t }) {
      await openScreen(page, 'Chats');
      await page.getByText(t('chats:accept')).waitFor();
      await setOffline(page, true);
    },
  },
  {
    name: 'list-after-hours',
    async prepare(context) {
      await addBusySite(context);
      await context.api.patch('/chat-routing', { workingHours: { monday: ['04:00', '04:01'] } });
      // Real visitors would take 60 seconds to leave.
      const list = await context.api.get('/chats');
      const items = list.items.map((chat) => ({
        ...chat,
        visitor: { ...chat.visitor, isPresent: false },
      }));
      await stubResponse(context.page, '/chats', { ...list, items, visitorCount: 0 });
    },
    show: showChats,
  },
  {
    name: 'capacity-reached',
    async prepare(context) {
      await addBusySite(context);
      await context.api.patch('/chat-routing', {
        agents: [{ userId: context.user.id, capacityCap: 2 }],
      });
      await context.api.patch('/me/availability', { online: true });
    },
    async show(context) {
      await showChats(context);
      await pressButton(context, 'chats:accept');
      await context.page.getByText(context.t('chats:errors.capacity_reached')).waitFor();
    },
  },
  {
    name: 'availability',
    async show(context) {
      await showChats(context);
      await pressButton(context, 'chats:availability.title');
    },
  },
  { name: 'visitors', prepare: addBusySite, show: showVisitors },
  { name: 'visitors-empty', show: showVisitors },
  {
    name: 'visitors-error',
    prepare: ({ page }) => failRequests(page, '/visitors'),
    show: showVisitors,
  },
  {
    name: 'thread',
    async show(context) {
      const visitor = await showActiveThread(context);
      await visitor.sendMessage('Nice. And is it small enough for hand luggage?');
      await visitor.reportTyping();
    },
  },
  {
    name: 'thread-loading',
    isLoading: true,
    prepare: ({ page }) => holdRequests(page, /^\/chats\/.*\/messages$/),
    show: async (context) => showThread(context, await addAnsweredVisitor(context)),
  },
  {
    name: 'thread-error',
    prepare: ({ page }) => failRequests(page, /^\/chats\//),
    show: async (context) => showThread(context, await addAnsweredVisitor(context)),
  },
  {
    name: 'thread-queued',
    show: async (context) => showThread(context, await addWaitingVisitor(context.workspace)),
  },
  {
    name: 'thread-proactive',
    prepare: ({ workspace }) => addVisitor(workspace),
    show: async (context) => showThread(context, { chatId: await greetVisitor(context.user) }),
  },
  {
    name: 'thread-macros',
    async show(context) {
      await showActiveThread(context, LONG_CONTACT);
      await getComposer(context).fill('/th');
    },
  },
  {
    name: 'thread-reconnecting',
    async show(context) {
      const setIsCut = await controlSockets(context.page);
      await context.page.reload();
      await waitForSocket(context.page);
      await showActiveThread(context);
      await setIsCut(true);
      await getComposer(context).fill('It also has a rain cover.');
      await pressButton(context, 'chats:composer.send');
    },
  },
  {
    name: 'thread-converted',
    async show(context) {
      const { chatId } = await showActiveThread(context);
      await context.api.post(`/chats/${chatId}/convert`, {});
      await getComposer(context).waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'end',
    async show(context) {
      await showActiveThread(context);
      await pressButton(context, 'chats:end.action');
    },
  },
  {
    name: 'convert-invalid',
    async show(context) {
      await showThread(context, await addWaitingVisitor(context.workspace));
      await pressButton(context, 'chats:convert.title');
      await pressButton(context, 'chats:convert.action');
    },
  },
  { name: 'routing', show: showRouting },
  {
    name: 'routing-capacity',
    prepare: addBusySite,
    async show(context) {
      await context.api.patch('/me/availability', { online: true });
      await showRouting(context);
      await context.page.getByText('Sam Rivera').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'routing-day',
    prepare: ({ api }) =>
      api.patch('/chat-routing', { workingHours: { monday: ['20:00', '03:00'] } }),
    async show(context) {
      await showRouting(context);
      await context.page.getByRole('button', { name: '–' }).click();
    },
  },
  { name: 'routing-forbidden', account: 'agent', show: showRouting },
];

export default scenes.map((scene) => ({ isIsolated: true, account: 'admin', ...scene }));
