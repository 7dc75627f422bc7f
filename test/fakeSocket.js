import { act } from '@testing-library/react-native';

const acknowledgements = new Map();
let emittedEvents = [];
let sockets = [];

/** Replaces socket.io-client's `io`. The socket connects when a test calls fakeSocket.connect. */
export function createSocket(url, options) {
  const listeners = new Map();
  const socket = {
    url,
    options,
    listeners,
    active: true,
    connected: false,
    getHandshake: () => new Promise(options.auth),
    on: (eventName, listener) => listeners.set(eventName, listener),
    onAny: (listener) => listeners.set('*', listener),
    off: () => listeners.clear(),
    offAny: () => listeners.delete('*'),
    connect: jest.fn(() => socket),
    disconnect: jest.fn(() => Object.assign(socket, { connected: false })),
    timeout: () => socket,
    emit: (eventName, payload) => emittedEvents.push({ eventName, payload }),
    async emitWithAck(eventName, payload) {
      socket.emit(eventName, payload);
      const responder = acknowledgements.get(eventName) ?? {};
      return typeof responder === 'function' ? responder(payload) : responder;
    },
  };
  sockets.push(socket);
  return socket;
}

function dispatchEvent(socketState, listenerName, ...listenerArguments) {
  const socket = Object.assign(sockets.at(-1), socketState);
  socket.listeners.get(listenerName)(...listenerArguments);
}

/** The server's side of the most recent socket. */
export const fakeSocket = {
  /** For use before the first render. After it, await `connect`. */
  acceptConnection: () => dispatchEvent({ connected: true, active: true }, 'connect'),
  connect: () => act(async () => fakeSocket.acceptConnection()),
  disconnect: ({ isClosedByServer = false } = {}) =>
    act(async () => dispatchEvent({ connected: false, active: !isClosedByServer }, 'disconnect')),
  receive: (eventName, payload) => act(async () => dispatchEvent({}, '*', eventName, payload)),
  /** `responder` is `{data}`, `{error}`, or a function that returns one. A throw is a timeout. */
  onEmit: (eventName, responder) => acknowledgements.set(eventName, responder),
  getEmittedPayloads: (eventName) =>
    emittedEvents.filter((event) => event.eventName === eventName).map(({ payload }) => payload),
  getSockets: () => sockets,
  reset() {
    sockets.forEach((socket) => socket.disconnect());
    acknowledgements.clear();
    emittedEvents = [];
    sockets = [];
  },
};
