import { createButton, createElement, setText } from './dom.js';
import { isTeamAvailable, listChatMessages } from './state.js';

// The capture group makes String.split return the links at odd indexes.
const LINK_PATTERN = /(https?:\/\/[^\s<>"]*[^\s<>".,;:!?)])/;

function createBodyNodes(body) {
  return body
    .split(LINK_PATTERN)
    .map((text, index) =>
      index % 2 === 0
        ? text
        : createElement('a', { href: text, target: '_blank', rel: 'noreferrer' }, text),
    );
}

export function createMessageList({ config, conversation, translate }) {
  const timeFormat = new Intl.DateTimeFormat(config.locale, { timeStyle: 'short' });
  // A middle dot looks like the Arabic-Indic digit zero.
  const separator = config.locale === 'ar' ? '، ' : ' · ';
  const greeting = createElement('p', { class: 'bubble' });
  const greetingRow = createElement('div', { class: 'message agent' }, greeting);
  const log = createElement('div', { class: 'messages', role: 'log' });
  const rowsByKey = new Map();

  function getCaption({ id, errorCode, authorName, createdAt }) {
    if (id) {
      const name = authorName || translate('you');
      return `\u2068${name}\u2069${separator}${timeFormat.format(new Date(createdAt))}`;
    }
    if (errorCode) {
      return translate(errorCode === 'rate_limited' ? 'rateLimited' : 'notSent');
    }
    return translate('sending');
  }

  function createRow(message) {
    const caption = createElement('span');
    const retryButton = createButton(
      { class: 'link' },
      () => conversation.retryMessage(message),
      translate('retry'),
    );
    const element = createElement(
      'div',
      { class: `message ${message.sender ?? 'visitor'}` },
      createElement('p', { class: 'bubble', dir: 'auto' }, ...createBodyNodes(message.body)),
      createElement('p', { class: 'caption' }, caption, retryButton),
    );
    return { element, caption, retryButton };
  }

  // Rows are kept between renders, so that the log announces only new messages.
  function renderRow(message, index) {
    const row = rowsByKey.get(message.idempotencyKey) ?? createRow(message);
    rowsByKey.set(message.idempotencyKey, row);
    row.element.classList.toggle('is-failed', Boolean(message.errorCode));
    row.retryButton.hidden = !message.errorCode;
    setText(row.caption, getCaption(message));
    if (log.children[index] !== row.element) {
      log.insertBefore(row.element, log.children[index] ?? null);
    }
  }

  function renderState(state) {
    const messages = [...listChatMessages(state), ...state.outbox];
    messages.forEach(renderRow);
    [...log.children].slice(messages.length).forEach((staleRow) => staleRow.remove());
    greetingRow.hidden = messages[0]?.sender === 'agent';
    const isAway = messages.length === 0 && !isTeamAvailable(state.visitorState);
    setText(greeting, translate(isAway ? 'greetingAway' : 'greeting'));
  }

  return { element: createElement('div', { class: 'messages' }, greetingRow, log), renderState };
}
