import { createButton, createElement, createIcon, setText } from './dom.js';
import { isTeamAvailable } from './state.js';

function getStatusKey({ isConnected, visitorState }) {
  if (!isConnected) {
    return 'reconnecting';
  }
  if (visitorState.chat?.status === 'active') {
    return 'chattingWith';
  }
  return isTeamAvailable(visitorState) ? 'online' : 'away';
}

export function createHeader({ config, translate }, onClose) {
  const status = createElement('p', { class: 'team-status', role: 'status' });
  const element = createElement(
    'div',
    { class: 'header' },
    createElement('div', {}, createElement('h2', {}, config.workspaceName), status),
    createButton(
      { class: 'close', 'aria-label': translate('close') },
      onClose,
      createIcon('close'),
    ),
  );

  function renderState(state) {
    const statusKey = getStatusKey(state);
    status.classList.toggle('is-online', ['online', 'chattingWith'].includes(statusKey));
    setText(status, translate(statusKey, { name: state.visitorState.chat?.agentName }));
  }

  return { element, renderState };
}
