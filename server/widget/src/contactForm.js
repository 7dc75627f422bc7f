import { createButton, createElement, setText } from './dom.js';

/** Asks a queued visitor for an email address. */
export function createContactForm({ conversation, translate }) {
  const nameInput = createElement('input', { autocomplete: 'name', maxlength: 100, dir: 'auto' });
  const emailInput = createElement('input', {
    type: 'email',
    autocomplete: 'email',
    maxlength: 320,
    dir: 'ltr',
    'aria-describedby': 'contact-error',
  });
  const errorText = createElement('p', { id: 'contact-error', class: 'error', role: 'alert' });
  const form = createElement(
    'form',
    { class: 'contact-form', novalidate: '' },
    createElement('p', {}, translate('contactPrompt')),
    createElement('label', {}, translate('nameLabel'), nameInput),
    createElement('label', {}, translate('emailLabel'), emailInput),
    errorText,
    createElement('button', { class: 'primary' }, translate('saveContact')),
  );
  const changeButton = createButton({ class: 'link' }, startEditing, translate('changeContact'));
  const confirmation = createElement(
    'p',
    { class: 'contact-saved', role: 'status' },
    translate('contactSaved'),
    changeButton,
  );
  const element = createElement('div', {}, form, confirmation);
  let isEditing = false;

  function setFormVisible(isVisible) {
    form.hidden = !isVisible;
    confirmation.hidden = isVisible;
  }

  function startEditing() {
    isEditing = true;
    setFormVisible(true);
    emailInput.focus();
  }

  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    const error = await conversation.saveContact({
      name: nameInput.value,
      email: emailInput.value,
    });
    const isInvalid = error?.code === 'invalid_email';
    emailInput.setAttribute('aria-invalid', isInvalid);
    setText(errorText, error ? translate(isInvalid ? 'invalidEmail' : 'failure') : '');
    isEditing = Boolean(error);
    setFormVisible(isEditing);
    (error ? emailInput : changeButton).focus();
  });

  function renderState({ visitorState }) {
    element.hidden = visitorState.chat?.status !== 'queued';
    setFormVisible(isEditing || !visitorState.hasEmail);
  }

  return { element, renderState };
}
