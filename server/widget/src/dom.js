const SVG_NAMESPACE = 'http://www.w3.org/2000/svg';

const ICON_PATHS = {
  chat: 'M4 20l1.3-4.3A8 8 0 1 1 8.3 18.7zM9 12h.01M12.3 12h.01M15.6 12h.01',
  close: 'M6 6l12 12M18 6L6 18',
  send: 'M12 19V5M5.5 11.5L12 5l6.5 6.5',
};

/** String children become text nodes, so a message is never parsed as HTML. */
export function createElement(tagName, attributes = {}, ...children) {
  const element = document.createElement(tagName);
  Object.entries(attributes).forEach(([name, value]) => element.setAttribute(name, value));
  element.append(...children);
  return element;
}

export function createButton(attributes, onClick, ...children) {
  const button = createElement('button', { type: 'button', ...attributes }, ...children);
  button.addEventListener('click', onClick);
  return button;
}

export function createIcon(name) {
  const icon = document.createElementNS(SVG_NAMESPACE, 'svg');
  icon.setAttribute('viewBox', '0 0 24 24');
  icon.setAttribute('aria-hidden', 'true');
  icon
    .appendChild(document.createElementNS(SVG_NAMESPACE, 'path'))
    .setAttribute('d', ICON_PATHS[name]);
  return icon;
}

/** Leaves equal text untouched, so that a screen reader does not announce it again. */
export function setText(element, text) {
  if (element.textContent !== text) {
    element.textContent = text;
  }
}
