import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../../navigation/navigationRef';
import { USER } from '../../../test/account';
import { setAppState } from '../../../test/appState';
import { createChat, createChatMessage, renderWithChatEffects } from '../../../test/chatFixtures';
import { fakeApi } from '../../../test/fakeApi';
import { fakeSocket } from '../../../test/fakeSocket';
import { getCurrentRoute } from '../../../test/render';
import { holdResponse } from '../../../test/ticketScreen';
import ChatScreen from './ChatScreen';

const QUESTION = createChatMessage(1, 'Do you ship to Spain?');

function serveMessages(items) {
  fakeApi.on('GET /chats/chat-1/messages', { items, nextCursor: null });
}

async function renderChat(chat = createChat(), messages = [QUESTION]) {
  fakeApi.on('GET /chats/chat-1', chat);
  fakeApi.on('POST /chats/chat-1/read', chat);
  serveMessages(messages);
  renderWithChatEffects(ChatScreen, { params: { chatId: 'chat-1' } });
  await screen.findByText(QUESTION.body);
}

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getAllByRole('button', { name }).at(-1)));
}

function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function sendReply(text) {
  typeMessage(text);
  return pressButton('Send');
}

function createReply({ body, idempotencyKey }) {
  return createChatMessage(2, body, { sender: 'agent', authorName: 'Sam Rivera', idempotencyKey });
}

function acknowledgeSends() {
  fakeSocket.onEmit('chat:send', (payload) => ({ data: createReply(payload) }));
}

function timeOutSends() {
  fakeSocket.onEmit('chat:send', () => Promise.reject(new Error('operation has timed out')));
}

function advanceTime(milliseconds) {
  return act(async () => jest.advanceTimersByTime(milliseconds));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([
  [USER.id, /^You · /],
  ['other-user', /^Hana Sato · /],
])('captions a message by %s with %s', async (authorId, expectedCaption) => {
  const reply = createChatMessage(2, 'We do.', {
    sender: 'agent',
    authorId,
    authorName: 'Hana Sato',
  });

  await renderChat(createChat(), [QUESTION, reply]);

  expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
});

describe('sending', () => {
  test('shows a message before the server confirms it', async () => {
    fakeSocket.onEmit('chat:send', () => new Promise(() => {}));
    await renderChat();

    await sendReply('We do.');

    expect(screen.getAllByTestId('message-bubble')[0]).toHaveTextContent(/We do\..*Sending/);
  });

  test('disables Send while the input holds only the slash of the Macros button', async () => {
    await renderChat();

    await pressButton('Macros');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('retries a failed message with the same idempotency key', async () => {
    timeOutSends();
    await renderChat();
    await sendReply('We do.');
    acknowledgeSends();

    await pressButton('Retry');

    const [firstPayload, retryPayload] = fakeSocket.getEmittedPayloads('chat:send');
    expect(retryPayload).toEqual(firstPayload);
    expect(screen.queryByText('Not delivered')).toBeNull();
  });

  test('sends an interrupted message when the socket reconnects', async () => {
    acknowledgeSends();
    await renderChat();
    await fakeSocket.disconnect();
    await sendReply('We do.');

    await fakeSocket.connect();

    expect(fakeSocket.getEmittedPayloads('chat:send')).toMatchObject([{ body: 'We do.' }]);
  });

  test('shows every message once and in order after a reconnect', async () => {
    timeOutSends();
    await renderChat();
    await sendReply('We do.');
    await fakeSocket.disconnect();
    const storedReply = createReply(fakeSocket.getEmittedPayloads('chat:send')[0]);
    serveMessages([QUESTION, storedReply, createChatMessage(3, 'Thanks')]);

    await fakeSocket.connect();

    await screen.findByText('Thanks');
    const bubbles = screen.getAllByTestId('message-bubble');
    expect(bubbles).toHaveLength(3);
    expect(bubbles[1]).toHaveTextContent(/^We do\.Sam Rivera/);
  });

  test('discards a failed message', async () => {
    timeOutSends();
    await renderChat();
    await sendReply('We do.');

    await pressButton('Discard message');

    expect(screen.queryByText('We do.')).toBeNull();
  });

  test('refuses a message over the length limit', async () => {
    await renderChat();

    typeMessage('a'.repeat(10_001));

    expect(screen.getByText('Too long. The character limit is 10,000.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test("inserts a macro's text", async () => {
    fakeApi.on('GET /macros', {
      items: [{ id: 'macro-1', shortcut: 'thanks', body: 'Glad we could help!', actions: {} }],
    });
    await renderChat();
    typeMessage('/th');

    fireEvent.press(await screen.findByText('/thanks'));

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Glad we could help!');
  });

  test('keeps typed text when the chat ends', async () => {
    await renderChat();
    typeMessage('Half a sentence');

    await fakeSocket.receive('chat:updated', createChat({ status: 'ended', version: 2 }));

    expect(await screen.findByText('This chat has ended.')).toBeVisible();
    expect(screen.getByText('Half a sentence')).toBeVisible();
  });
});

describe('typing', () => {
  test('clears the indicator 5 seconds after the last event', async () => {
    await renderChat();
    await fakeSocket.receive('chat:typing', { chatId: 'chat-1' });
    await advanceTime(3000);
    await fakeSocket.receive('chat:typing', { chatId: 'chat-1' });

    await advanceTime(4999);
    expect(screen.getByText('typing…')).toBeVisible();
    await advanceTime(1);
    expect(screen.queryByText('typing…')).toBeNull();
  });

  test("clears the indicator when the visitor's message arrives", async () => {
    await renderChat();
    await fakeSocket.receive('chat:typing', { chatId: 'chat-1' });

    await fakeSocket.receive('chat:message', createChatMessage(2, 'Hello?'));

    expect(screen.queryByText('typing…')).toBeNull();
  });

  test('reports quick keystrokes once', async () => {
    await renderChat();

    ['W', 'We', 'We d'].forEach(typeMessage);

    expect(fakeSocket.getEmittedPayloads('chat:typing')).toEqual([{ chatId: 'chat-1' }]);
  });
});

describe('read receipts', () => {
  const listReadSequences = () =>
    fakeApi.getRequests('POST /chats/chat-1/read').map(({ body }) => body.sequence);

  test('reports the chat as opened', async () => {
    await renderChat();

    await waitFor(() => expect(listReadSequences()).toEqual([1]));
  });

  test('reports a message from the background only after the app returns', async () => {
    await renderChat();
    await setAppState('background');
    await fakeSocket.receive('chat:message', createChatMessage(2, 'Hello?'));
    await screen.findByText('Hello?');
    expect(listReadSequences()).toEqual([1]);

    await setAppState('active');

    await waitFor(() => expect(listReadSequences()).toEqual([1, 2]));
  });
});

describe('ending and converting', () => {
  test('ends the chat after a confirmation', async () => {
    fakeApi.on('POST /chats/chat-1/end', createChat({ status: 'ended', version: 2 }));
    await renderChat();

    await pressButton('End chat');
    await pressButton('End chat');

    expect(await screen.findByText('Chat ended')).toBeOnTheScreen();
  });

  test('asks for the name and email of an anonymous visitor', async () => {
    await renderChat();
    await pressButton('Convert to ticket');

    await pressButton('Create ticket');

    expect(screen.getAllByText(/^Enter /)).toHaveLength(2);
    expect(fakeApi.getRequests('POST /chats/chat-1/convert')).toEqual([]);
  });

  test("opens the ticket that it creates from the visitor's details", async () => {
    const visitor = { name: 'Maya Okafor', email: 'maya@brightline.example' };
    fakeApi.on(
      'POST /chats/chat-1/convert',
      createChat({ status: 'ended', ticketId: 'ticket-1', version: 2 }),
    );
    await renderChat(createChat({ visitor }));
    await pressButton('Convert to ticket');

    await pressButton('Create ticket');

    await waitFor(() => expect(getCurrentRoute().params).toEqual({ ticketId: 'ticket-1' }));
    expect(fakeApi.getRequests('POST /chats/chat-1/convert')[0].body).toEqual(visitor);
  });

  test.each([
    ['end', 'End chat', 'End chat'],
    ['convert', 'Convert to ticket', 'Create ticket'],
  ])(
    'a late %s response keeps the screen that the agent opened since',
    async (action, sheetLabel, confirmLabel) => {
      const sendResponse = holdResponse(`POST /chats/chat-1/${action}`);
      await renderChat(createChat({ visitor: { name: 'Maya', email: 'maya@brightline.example' } }));
      await pressButton(sheetLabel);
      await pressButton(confirmLabel);
      await act(async () => navigationRef.goBack());
      await act(async () => navigationRef.navigate('Notifications'));

      await sendResponse(createChat({ status: 'ended', ticketId: 'ticket-1', version: 2 }));

      expect(getCurrentRoute().name).toBe('Notifications');
    },
  );

  test("shows a teammate's chat read-only", async () => {
    await renderChat(createChat({ agentId: 'user-2', agentName: 'Hana Sato' }));

    expect(screen.getByText(/Hana Sato.* is handling this chat/)).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
    expect(screen.queryByText('End chat')).toBeNull();
  });
});
