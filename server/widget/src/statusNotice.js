import { createElement, setText } from './dom.js';

/** The line under the messages: typing, waiting, offline or ended. */
export function createStatusNotice({ config, translate }) {
  const element = createElement('p', { class: 'notice', role: 'status' });
  const openingFormat = new Intl.DateTimeFormat(config.locale, {
    weekday: 'long',
    hour: 'numeric',
    minute: '2-digit',
  });

  function describeClosure({ opensAt }) {
    const opening =
      opensAt && translate('opensAt', { time: openingFormat.format(new Date(opensAt)) });
    return [translate('offline'), opening].filter(Boolean).join('\n');
  }

  function describeStatus({ visitorState: { chat, closure }, isAgentTyping }) {
    if (chat?.status === 'active') {
      return isAgentTyping ? translate('typing', { name: chat.agentName }) : '';
    }
    if (chat?.status === 'ended') {
      return translate(chat.hasTicket ? 'endedWithTicket' : 'ended');
    }
    if (closure) {
      return describeClosure(closure);
    }
    return chat ? translate('waiting') : '';
  }

  function renderState(state) {
    element.dataset.chatStatus = state.visitorState.chat?.status ?? 'none';
    setText(element, describeStatus(state));
  }

  return { element, renderState };
}
