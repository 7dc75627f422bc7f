import { createElement, createIcon, setText } from './dom.js';

// The maxLength of VisitorChatMessageInput.body in the contract.
const MAX_MESSAGE_LENGTH = 2000;
// Safari reports the Enter that confirms an input method's candidate only by this key code.
const COMPOSITION_KEY_CODE = 229;

export function createComposer({ config, conversation, tabStorage, translate }, onSend) {
  const input = createElement('textarea', {
    rows: 1,
    placeholder: translate('messagePlaceholder'),
    enterkeyhint: 'send',
    'aria-label': translate('messageLabel'),
    'aria-describedby': 'message-error',
  });
  const errorText = createElement('p', { id: 'message-error', class: 'error', role: 'alert' });
  const sendButton = createElement(
    'button',
    { class: 'send', 'aria-label': translate('send') },
    createIcon('send'),
  );
  const element = createElement('form', { class: 'composer' }, errorText, input, sendButton);
  input.value = tabStorage.readValue('draft') ?? '';

  function renderState() {
    const characterCount = [...input.value.trim()].length;
    const isTooLong = characterCount > MAX_MESSAGE_LENGTH;
    const number = MAX_MESSAGE_LENGTH.toLocaleString(config.locale);
    setText(errorText, isTooLong ? translate('tooLong', { number }) : '');
    sendButton.disabled = characterCount === 0 || isTooLong;
    input.dir = input.value ? 'auto' : config.direction;
    input.style.height = 'auto';
    input.style.height = `${input.scrollHeight}px`;
  }

  function saveDraft() {
    tabStorage.writeValue('draft', input.value);
    renderState();
  }

  input.addEventListener('input', () => {
    saveDraft();
    conversation.reportTyping();
  });
  input.addEventListener('keydown', (event) => {
    const isComposing = event.isComposing || event.keyCode === COMPOSITION_KEY_CODE;
    if (event.key === 'Enter' && !event.shiftKey && !isComposing) {
      event.preventDefault();
      sendButton.click();
    }
  });
  element.addEventListener('submit', (event) => {
    event.preventDefault();
    conversation.sendMessage(input.value.trim());
    input.value = '';
    input.focus();
    saveDraft();
    onSend();
  });

  return { element, renderState, focusInput: () => input.focus() };
}
