import { SERVER_URL, TOKEN, WORKSPACE_ID } from '../test/account';
import { fakeSocket } from '../test/fakeSocket';
import { addSocketListener, emitEvent, emitWithAck, openSocket } from './socket';

let closeSocket;
let socket;

beforeEach(async () => {
  jest.useFakeTimers();
  closeSocket = openSocket({ serverUrl: SERVER_URL, token: TOKEN, workspaceId: WORKSPACE_ID });
  [socket] = fakeSocket.getSockets();
  await fakeSocket.connect();
});

afterEach(() => jest.useRealTimers());

test('connects over WebSocket with the token and the workspace', async () => {
  expect(socket.options.transports).toEqual(['websocket']);
  expect(await socket.getHandshake()).toMatchObject({ token: TOKEN, workspaceId: WORKSPACE_ID });
});

test('the first handshake has the time since the socket was opened', async () => {
  closeSocket();
  openSocket({ serverUrl: SERVER_URL, token: TOKEN, workspaceId: WORKSPACE_ID });

  jest.advanceTimersByTime(400);

  expect(await fakeSocket.getSockets()[1].getHandshake()).toMatchObject({ elapsedMs: 400 });
});

test('the handshake of a reconnect has no elapsed time', async () => {
  await fakeSocket.disconnect();

  jest.advanceTimersByTime(400);

  expect(await socket.getHandshake()).toMatchObject({ elapsedMs: 0 });
});

test('delivers an event to its listener until the listener is removed', async () => {
  const listener = jest.fn();
  const removeListener = addSocketListener('chat:new', listener);

  await fakeSocket.receive('chat:new', { id: 'chat-1' });
  removeListener();
  await fakeSocket.receive('chat:new', { id: 'chat-2' });

  expect(listener.mock.calls).toEqual([[{ id: 'chat-1' }]]);
});

test('doubles the delay of each reconnect after the server closes the socket', async () => {
  const delays = [];
  for (let attempt = 0; attempt < 6; attempt += 1) {
    const closedAt = Date.now();
    socket.connect.mockImplementation(() => delays.push(Date.now() - closedAt));
    await fakeSocket.disconnect({ isClosedByServer: true });
    jest.runOnlyPendingTimers();
  }

  expect(delays).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('does not reconnect a socket that the app closed', async () => {
  await fakeSocket.disconnect({ isClosedByServer: true });

  closeSocket();
  jest.runOnlyPendingTimers();

  expect(socket.connect).not.toHaveBeenCalled();
});

test('drops an event without acknowledgement while disconnected', async () => {
  await fakeSocket.disconnect();

  emitEvent('chat:typing', { chatId: 'chat-1' });

  expect(fakeSocket.getEmittedPayloads('chat:typing')).toEqual([]);
});

describe('emitWithAck', () => {
  test('resolves with the data', async () => {
    fakeSocket.onEmit('chat:accept', { data: { id: 'chat-1' } });

    await expect(emitWithAck('chat:accept', {})).resolves.toEqual({ id: 'chat-1' });
  });

  test('rejects with the error code', async () => {
    fakeSocket.onEmit('chat:accept', { error: { code: 'capacity_reached' } });

    await expect(emitWithAck('chat:accept', {})).rejects.toMatchObject({
      code: 'capacity_reached',
    });
  });

  test('rejects with a timeout when no acknowledgement arrives', async () => {
    fakeSocket.onEmit('chat:accept', () => Promise.reject(new Error('operation has timed out')));

    await expect(emitWithAck('chat:accept', {})).rejects.toMatchObject({ code: 'timeout' });
  });

  test('rejects while disconnected', async () => {
    await fakeSocket.disconnect();

    await expect(emitWithAck('chat:accept', {})).rejects.toMatchObject({
      code: 'socket_disconnected',
    });
  });
});
