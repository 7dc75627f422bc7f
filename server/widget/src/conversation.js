import { listChatMessages, listUnreadMessages, mergeMessages, selectNewerState } from './state.js';

const TYPING_TIMEOUT_MS = 5000;
const TYPING_REPORT_INTERVAL_MS = 2000;

// crypto.randomUUID is missing on pages without HTTPS.
function createIdempotencyKey() {
  return crypto.getRandomValues(new Uint32Array(4)).join('-');
}

/** Holds the widget's state, calls `onChange` with it, and returns the visitor's actions. */
export function createConversation({ connection, siteStorage, tabStorage, onChange }) {
  const state = {
    config: null,
    visitorState: null,
    messagesById: {},
    outbox: tabStorage.readValue('outbox') ?? [],
    isOpen: tabStorage.readValue('isOpen') ?? false,
    readMessageId: null,
    isConnected: false,
    isAgentTyping: false,
  };
  let typingTimer;
  let typingReportedAt = 0;

  function updateState(changes) {
    Object.assign(state, { readMessageId: siteStorage.readValue('readMessageId') }, changes);
    const hasUnreadProactiveMessage = listUnreadMessages(state)[0]?.sequence === 1;
    state.isOpen ||= hasUnreadProactiveMessage;
    const lastMessage = listChatMessages(state).at(-1);
    if (state.isOpen && lastMessage && !document.hidden) {
      state.readMessageId = lastMessage.id;
      siteStorage.writeValue('readMessageId', lastMessage.id);
    }
    tabStorage.writeValue('isOpen', state.isOpen);
    tabStorage.writeValue('outbox', state.outbox);
    onChange(state);
  }

  async function syncSession() {
    const { data: session } = await connection.sendRequest('visitor:sync');
    if (session) {
      siteStorage.writeValue('token', session.token);
      const visitorState = selectNewerState(state.visitorState, session.state);
      updateState({ visitorState, ...mergeMessages(state, session.messages) });
    }
  }

  function setSendError(idempotencyKey, errorCode) {
    updateState({
      outbox: state.outbox.map((pending) =>
        pending.idempotencyKey === idempotencyKey ? { ...pending, errorCode } : pending,
      ),
    });
  }

  function receiveMessage(message) {
    const isAgentTyping = state.isAgentTyping && message.sender !== 'agent';
    updateState({ isAgentTyping, ...mergeMessages(state, [message]) });
    if (message.chatId !== state.visitorState?.chat?.id) {
      syncSession();
    }
  }

  async function deliverMessage({ body, idempotencyKey }) {
    setSendError(idempotencyKey, null);
    const { data, error } = await connection.sendRequest('chat:send', { body, idempotencyKey });
    if (error) {
      setSendError(idempotencyKey, error.code);
    } else {
      receiveMessage(data);
    }
  }

  connection.addListener('connect', async () => {
    state.outbox.forEach(deliverMessage);
    syncSession();
    const { data: config = state.config } = await connection.sendRequest('widget:config', {
      languages: navigator.languages.join(),
    });
    updateState({ config, isConnected: connection.isConnected() });
  });
  connection.addListener('disconnect', () => updateState({ isConnected: false }));
  connection.addListener('chat:message', receiveMessage);
  connection.addListener('visitor:state', (received) =>
    updateState({ visitorState: selectNewerState(state.visitorState, received) }),
  );
  connection.addListener('chat:typing', () => {
    clearTimeout(typingTimer);
    typingTimer = setTimeout(() => updateState({ isAgentTyping: false }), TYPING_TIMEOUT_MS);
    updateState({ isAgentTyping: true });
  });
  document.addEventListener('visibilitychange', () => updateState({}));

  return {
    retryMessage: deliverMessage,
    sendMessage(body) {
      const pending = { body, idempotencyKey: createIdempotencyKey() };
      typingReportedAt = 0;
      updateState({ outbox: [...state.outbox, pending] });
      deliverMessage(pending);
    },
    reportTyping() {
      if (Date.now() - typingReportedAt >= TYPING_REPORT_INTERVAL_MS) {
        typingReportedAt = Date.now();
        connection.emitEvent('chat:typing');
      }
    },
    /** Resolves with the error, if there is one. */
    async saveContact(contact) {
      const { data, error } = await connection.sendRequest('visitor:identify', contact);
      if (data) {
        updateState({ visitorState: selectNewerState(state.visitorState, data) });
      }
      return error;
    },
    setIsOpen(isOpen) {
      updateState({ isOpen });
      if (isOpen) {
        // The team's availability may have changed since the page loaded.
        syncSession();
      }
    },
  };
}
