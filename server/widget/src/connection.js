import { io } from 'socket.io-client';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const REFUSAL_RETRY_DELAY_MS = 30_000;
const PAGE_POLL_INTERVAL_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 15_000;
const MAX_PAGE_URL_LENGTH = 2000;
const PERMANENT_REFUSAL_CODES = ['origin_not_allowed', 'validation_failed'];

// The query string and fragment never leave the page.
function getPageUrl() {
  return (location.origin + location.pathname).slice(0, MAX_PAGE_URL_LENGTH);
}

/** Opens the visitor's socket and keeps their presence and page up to date. */
export function openConnection({ serverUrl, workspaceId, siteStorage }) {
  const socket = io(`${serverUrl}/visitor`, {
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    auth: (sendHandshake) =>
      sendHandshake({
        workspaceId,
        token: siteStorage.readValue('token') ?? '',
        pageUrl: getPageUrl(),
        timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
      }),
  });
  let reportedPageUrl = getPageUrl();

  function emitEvent(eventName, payload = {}) {
    if (socket.connected) {
      socket.emit(eventName, payload);
    }
  }

  /** Resolves with `{data}` or `{error}`. Never rejects and never buffers. */
  async function sendRequest(eventName, payload = {}) {
    if (!socket.connected) {
      return { error: { code: 'socket_disconnected' } };
    }
    return socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(eventName, payload)
      .catch(() => ({ error: { code: 'timeout' } }));
  }

  function sendHeartbeat() {
    reportedPageUrl = getPageUrl();
    emitEvent('visitor:heartbeat', { pageUrl: reportedPageUrl });
  }

  // Browsers throttle a background tab's timers, but not the server's ping every 25 seconds.
  socket.io.on('ping', sendHeartbeat);

  // A single-page app changes its address without any event that all browsers support.
  setInterval(() => {
    if (getPageUrl() !== reportedPageUrl) {
      sendHeartbeat();
    }
  }, PAGE_POLL_INTERVAL_MS);

  // socket.io-client does not retry after the server refused the handshake.
  socket.on('connect_error', (error) => {
    if (PERMANENT_REFUSAL_CODES.includes(error.message)) {
      console.warn(`Covedesk widget: ${error.data.error.message}`);
    } else if (!socket.active) {
      setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
    }
  });

  return {
    addListener: (eventName, listener) => socket.on(eventName, listener),
    isConnected: () => socket.connected,
    emitEvent,
    sendRequest,
  };
}
