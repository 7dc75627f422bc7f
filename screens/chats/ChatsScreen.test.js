import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createChat,
  createChatList,
  createQueuedChat,
  renderWithChatEffects,
  serveChats,
} from '../../test/chatFixtures';
import { createErrorResponse, fakeApi } from '../../test/fakeApi';
import { fakeSocket } from '../../test/fakeSocket';
import { getCurrentRoute, setOffline } from '../../test/render';
import ChatsScreen from './ChatsScreen';

async function renderChats(items, fields) {
  serveChats(items, fields);
  renderWithChatEffects(ChatsScreen);
  await screen.findByText(/in use/);
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('shows how much of the cap is in use', async () => {
  await renderChats([createChat(), createQueuedChat({ id: 'chat-2' })]);

  expect(screen.getByText('1 of 4 chats in use')).toBeVisible();
});

test('shows the unread count of an active chat', async () => {
  await renderChats([createChat({ unreadCount: 2 })]);

  expect(screen.getByLabelText('Unread messages: 2')).toBeVisible();
});

test('opens a chat after accepting it', async () => {
  fakeSocket.onEmit('chat:accept', { data: createChat({ version: 2 }) });
  await renderChats([createQueuedChat()]);

  pressButton('Accept chat');

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { chatId: 'chat-1' } }),
  );
});

test.each([
  ['capacity_reached', 'Capacity reached'],
  ['chat_taken', 'A teammate has already taken this chat.'],
])('explains an accept that is refused with %s', async (code, expectedMessage) => {
  fakeSocket.onEmit('chat:accept', { error: { code, message: code } });
  await renderChats([createQueuedChat()]);

  pressButton('Accept chat');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('adds a new chat without a request', async () => {
  await renderChats([]);

  await fakeSocket.receive('chat:new', createQueuedChat());

  expect(await screen.findByText('Visitor from Spain')).toBeVisible();
  expect(fakeApi.getRequests('GET /chats')).toHaveLength(1);
});

test('keeps a chat that arrives while the list is loading', async () => {
  let respond;
  fakeApi.on('GET /chats', () => new Promise((resolve) => (respond = resolve)));
  renderWithChatEffects(ChatsScreen);

  await fakeSocket.receive('chat:new', createQueuedChat());
  await act(async () => respond(createChatList([])));

  expect(await screen.findByText('Visitor from Spain')).toBeVisible();
});

test('removes a waiting chat that another agent takes', async () => {
  await renderChats([createQueuedChat()]);

  await fakeSocket.receive('chat:updated', createChat({ agentId: 'user-2', version: 2 }));

  expect(await screen.findByText('No chats right now')).toBeVisible();
});

test('ignores an event that is older than the listed chat', async () => {
  await renderChats([createChat({ version: 3 })]);

  await fakeSocket.receive('chat:updated', createQueuedChat({ version: 2 }));
  await fakeSocket.receive('availability:updated', { online: true, capacityCap: 5 });

  expect(await screen.findByText('1 of 5 chats in use')).toBeVisible();
});

test('marks a queued chat whose visitor left', async () => {
  await renderChats([createQueuedChat({ visitor: { isPresent: false } })]);

  expect(screen.getByText('Visitor left')).toBeVisible();
});

test('collapses a long queue above active chats until it is expanded', async () => {
  await renderChats([createChat(), ...['a', 'b', 'c'].map((id) => createQueuedChat({ id }))]);
  expect(screen.getAllByText('Accept chat')).toHaveLength(2);

  pressButton('Show all waiting (3)');

  expect(screen.getAllByText('Accept chat')).toHaveLength(3);
});

test('saves the chosen availability', async () => {
  fakeApi.on('PATCH /me/availability', ({ body }) => ({ ...body, capacityCap: 4 }));
  await renderChats([]);

  pressButton('Availability: Online');
  fireEvent.press(await screen.findByRole('radio', { name: /Away/ }));

  expect(await screen.findByLabelText('Availability: Away')).toBeVisible();
});

test('says so when the availability is not saved', async () => {
  fakeApi.on('PATCH /me/availability', createErrorResponse(500, 'internal_error'));
  await renderChats([], { availability: { online: false, capacityCap: 4 } });

  pressButton('Go online');

  expect(await screen.findByText(/The server ran into a problem/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Availability: Away')).toBeVisible();
});

test('shows a banner while the socket is down', async () => {
  await renderChats([]);

  await fakeSocket.disconnect();

  expect(screen.getByText('Reconnecting')).toBeVisible();
});

test('says that the workspace is outside its working hours', async () => {
  await renderChats([], { closure: { opensAt: '2027-01-18T08:00:00Z' } });

  expect(screen.getByText('Outside working hours')).toBeVisible();
});

test('disables Accept while offline', async () => {
  await renderChats([createQueuedChat()]);

  await setOffline(true);

  expect(screen.getByRole('button', { name: 'Accept chat' })).toBeDisabled();
});
