import { randomUUID } from 'node:crypto';

import { io } from 'socket.io-client';

import { SERVER_URL } from './environment';
import { createApi } from './server';

/** Requesting this page also lets it embed the workspace's widget. */
export function getDemoSiteUrl({ workspaceId }, path = '/') {
  return `${SERVER_URL}/dev/site${path}?workspace=${workspaceId}`;
}

/** Emits each `[eventName, payload]` on a short-lived socket, and resolves with the last result. */
async function emitEvents(namespace, auth, events) {
  const socket = io(SERVER_URL + namespace, {
    auth,
    forceNew: true,
    transports: ['websocket'],
    extraHeaders: { Origin: SERVER_URL },
  });
  const acknowledgements = await Promise.all(
    events.map((event) => socket.timeout(20_000).emitWithAck(...event)),
  ).finally(() => socket.close());
  const refusal = acknowledgements.find(({ error }) => error);
  if (refusal) {
    throw new Error(`socket event was refused: ${refusal.error.message}`);
  }
  return acknowledgements.at(-1).data;
}

/** Adds a visitor who stays present for 60 seconds. With `messages`, they start a chat. */
export async function addVisitor(
  workspace,
  { timezone = 'Europe/Madrid', path = '/pricing', contact, messages = [] } = {},
) {
  await fetch(getDemoSiteUrl(workspace));
  const auth = { workspaceId: workspace.workspaceId, pageUrl: SERVER_URL + path, timezone };
  const { token, state } = await emitEvents('/visitor', auth, [
    ...(contact ? [['visitor:identify', contact]] : []),
    ...messages.map((body) => createSendEvent(body)),
    ['visitor:sync', {}],
  ]);
  return {
    chatId: state.chat?.id,
    sendMessage: (body) => emitEvents('/visitor', { ...auth, token }, [createSendEvent(body)]),
    reportTyping: () => emitEvents('/visitor', { ...auth, token }, [['chat:typing', {}]]),
  };
}

function createSendEvent(body, chatId) {
  return ['chat:send', { chatId, body, idempotencyKey: randomUUID() }];
}

/** Accepts the chat as `agent` and sends `replies`. */
export function answerChat({ token, workspaceId }, chatId, ...replies) {
  return emitEvents('/', { token, workspaceId }, [
    ['chat:accept', { chatId }],
    ...replies.map((body) => createSendEvent(body, chatId)),
  ]);
}

/** Starts a proactive chat with the workspace's only visitor, or accepts theirs. Resolves with its id. */
export async function greetVisitor(agent, ...replies) {
  const api = createApi(agent);
  const { items } = await api.get('/visitors');
  const chat = await api.post('/chats', { visitorId: items[0].id });
  await answerChat(agent, chat.id, ...replies);
  return chat.id;
}

/** Call it before the page loads. Resolves with a function that cuts or restores the page's sockets. */
export async function controlSockets(page) {
  const openRoutes = [];
  let networkRestored;
  let restoreNetwork;
  await page.routeWebSocket(/socket\.io/, async (route) => {
    // A routed socket cannot fail with an error event, so an attempt during the cut waits instead.
    await networkRestored;
    route.connectToServer();
    openRoutes.push(route);
  });
  return async function setIsCut(isCut) {
    if (isCut) {
      networkRestored = new Promise((resolve) => (restoreNetwork = resolve));
      await Promise.all(openRoutes.splice(0).map((route) => route.close()));
    } else {
      restoreNetwork();
    }
  };
}
