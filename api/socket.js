import { io } from 'socket.io-client';

import { useSocketStore } from '../store/socketStore';
import { ApiError } from './ApiError';
import { REQUEST_TIMEOUT_MS } from './client';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;

// Subscriptions outlive a socket, which is replaced on each workspace switch.
const subscriptions = new Set();
let activeSocket = null;

function dispatchEvent(eventName, payload) {
  [...subscriptions]
    .filter((subscription) => subscription.eventName === eventName)
    .forEach(({ listener }) => listener(payload));
}

/**
 * Besides the server's events there are "connect", for every connection, and "reconnect", for
 * one that follows a failure. Returns the function that removes the listener.
 */
export function addSocketListener(eventName, listener) {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return () => {
    subscriptions.delete(subscription);
  };
}

/** Opens the socket of one workspace, and returns the function that closes it. */
export function openSocket({ serverUrl, token, workspaceId }) {
  const openedAt = Date.now();
  const socket = io(serverUrl, {
    auth: (sendHandshake) => sendHandshake({ token, workspaceId, elapsedMs: getElapsedMs() }),
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let reconnectTimer;

  // The server sends "events:missed" if this period had an event. A reconnect refetches anyway.
  function getElapsedMs() {
    return useSocketStore.getState().status === 'connecting' ? Date.now() - openedAt : 0;
  }

  function handleConnect() {
    const isReconnect = useSocketStore.getState().status === 'reconnecting';
    reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
    useSocketStore.setState({ status: 'connected' });
    dispatchEvent('connect');
    if (isReconnect) {
      dispatchEvent('reconnect');
    }
  }

  function handleConnectionLoss() {
    useSocketStore.setState({ status: 'reconnecting' });
    // socket.io-client does not retry after the server closed or refused the connection.
    if (!socket.active) {
      clearTimeout(reconnectTimer);
      reconnectTimer = setTimeout(() => socket.connect(), reconnectDelayMs);
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    }
  }

  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  socket.onAny(dispatchEvent);
  activeSocket = socket;

  return function closeSocket() {
    clearTimeout(reconnectTimer);
    socket.off();
    socket.offAny();
    socket.disconnect();
    activeSocket = null;
    useSocketStore.setState({ status: 'connecting' });
  };
}

/** Skips the remaining backoff delay of a socket that lost its connection. */
export function reconnectSocket() {
  if (useSocketStore.getState().status === 'reconnecting') {
    activeSocket.disconnect().connect();
  }
}

/** Resolves with the `data` of the acknowledgement, or rejects with an ApiError. Never buffers. */
export async function emitWithAck(eventName, payload) {
  if (!activeSocket?.connected) {
    throw new ApiError({
      code: 'socket_disconnected',
      message: `cannot emit ${eventName}: the socket is disconnected`,
    });
  }
  const { data, error } = await activeSocket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(({ message }) => ({ error: { code: 'timeout', message: `${eventName}: ${message}` } }));
  if (error) {
    throw new ApiError(error);
  }
  return data;
}

/** Sends an event that needs no acknowledgement. It is dropped while disconnected. */
export function emitEvent(eventName, payload) {
  if (activeSocket?.connected) {
    activeSocket.emit(eventName, payload);
  }
}
