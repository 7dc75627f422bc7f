import { createComposer } from './composer.js';
import { createContactForm } from './contactForm.js';
import conversationStyles from './conversation.css';
import { createButton, createElement, createIcon, setText } from './dom.js';
import { createHeader } from './header.js';
import { createMessageList } from './messageList.js';
import panelStyles from './panel.css';
import { listUnreadMessages } from './state.js';
import { createStatusNotice } from './statusNotice.js';

const SCROLL_END_TOLERANCE = 40;

function createTranslator(texts) {
  return (key, values) => texts[key].replace(/\{(\w+)\}/g, (_, name) => values[name]);
}

// A constructed style sheet needs no exception in the site's Content Security Policy.
function attachShadowRoot() {
  const host = document.body.appendChild(document.createElement('covedesk-widget'));
  const shadowRoot = host.attachShadow({ mode: 'open' });
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(panelStyles + conversationStyles);
  shadowRoot.adoptedStyleSheets = [styleSheet];
  return shadowRoot;
}

function createLauncher({ config, translate }, onClick) {
  const badge = createElement('span', { class: 'badge' });
  const element = createButton(
    { class: 'launcher', 'aria-haspopup': 'dialog' },
    onClick,
    createIcon('chat'),
    badge,
  );

  function renderState(state) {
    const unreadCount = listUnreadMessages(state).length;
    const number = unreadCount > 0 ? unreadCount.toLocaleString(config.locale) : '';
    element.hidden = state.isOpen;
    element.setAttribute('aria-label', translate(number ? 'openUnread' : 'open', { number }));
    setText(badge, number);
  }

  return { element, renderState };
}

/** Adds the widget to the page, and returns the function that renders a state. */
export function mountView({ config, conversation, tabStorage }) {
  const context = { config, conversation, tabStorage, translate: createTranslator(config.texts) };
  const launcher = createLauncher(context, openPanel);
  const header = createHeader(context, closePanel);
  const composer = createComposer(context, scrollToEnd);
  const scrollingParts = [createMessageList, createStatusNotice, createContactForm].map(
    (createPart) => createPart(context),
  );
  const scrollArea = createElement(
    'div',
    { class: 'scroll-area', tabindex: 0, role: 'group', 'aria-label': config.texts.conversation },
    ...scrollingParts.map((part) => part.element),
  );
  const panel = createElement(
    'div',
    { class: 'panel', role: 'dialog', 'aria-label': config.workspaceName },
    header.element,
    scrollArea,
    composer.element,
  );

  function openPanel() {
    conversation.setIsOpen(true);
    composer.focusInput();
  }

  function closePanel() {
    conversation.setIsOpen(false);
    launcher.element.focus();
  }

  function scrollToEnd() {
    scrollArea.scrollTop = scrollArea.scrollHeight;
  }

  panel.addEventListener('keydown', (event) => {
    // The site's keyboard shortcuts must not fire while the visitor types.
    event.stopPropagation();
    if (event.key === 'Escape' && !event.isComposing) {
      closePanel();
    }
  });
  attachShadowRoot().append(
    createElement(
      'div',
      { class: 'widget', lang: config.locale, dir: config.direction },
      panel,
      launcher.element,
    ),
  );

  return function renderView(state) {
    const distanceToEnd = scrollArea.scrollHeight - scrollArea.scrollTop - scrollArea.clientHeight;
    panel.hidden = !state.isOpen;
    [launcher, header, composer, ...scrollingParts].forEach((part) => part.renderState(state));
    if (distanceToEnd < SCROLL_END_TOLERANCE) {
      scrollToEnd();
    }
  };
}
