.messages {
  display: flex;
  flex-direction: column;
  gap: 10px;
}

.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
}

.message.visitor {
  align-items: flex-end;
}

.bubble {
  max-width: 85%;
  padding: 10px 14px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px #0b152214;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.bubble a {
  color: inherit;
}

.visitor .bubble {
  background: var(--outgoing-bubble);
  color: var(--on-outgoing-bubble);
}

.caption {
  display: flex;
  align-items: center;
  gap: 8px;
  padding-inline: 4px;
  color: var(--secondary-text);
  font-size: 12px;
}

.is-failed .caption,
.error {
  color: var(--danger);
  font-size: 13px;
}

.link {
  margin-block: -12px;
  text-decoration: underline;
}

/* The touch target overlaps the text around it, so an outline would cross that text. */
.link:focus-visible {
  outline: none;
  text-decoration-thickness: 3px;
}

.notice,
.contact-saved {
  padding: 10px 14px;
  border-radius: 12px;
  background: var(--warning-surface);
  color: var(--warning);
  font-size: 14px;
  white-space: pre-line;
}

/* A live region stays in the accessibility tree while it is empty. */
.notice:empty,
.error:empty {
  position: absolute;
  padding: 0;
}

.notice[data-chat-status='active'] {
  padding: 0 4px;
  background: none;
  color: var(--link);
  font-weight: 600;
}

.notice[data-chat-status='ended'] {
  background: var(--muted-surface);
  color: var(--secondary-text);
  text-align: center;
}

.contact-saved {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
  background: var(--success-surface);
  color: var(--success);
}

.contact-form {
  display: grid;
  gap: 10px;
  padding: 14px;
  border-radius: 16px;
  background: var(--surface);
  box-shadow: 0 1px 3px #0b152214;
  font-size: 14px;
}

label {
  display: grid;
  gap: 4px;
  color: var(--secondary-text);
  font-size: 13px;
  font-weight: 600;
}

/* iOS zooms the page when a field with smaller text gets focus. */
input,
textarea {
  min-width: 0;
  min-height: 44px;
  padding: 11px 14px;
  border-radius: 14px;
  color: var(--text);
  font: inherit;
  font-size: 16px;
  font-weight: 400;
  line-height: 22px;
}

input {
  height: 44px;
  border: 1px solid var(--input-border);
  background: var(--surface);
}

input[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

input:focus-visible,
textarea:focus-visible {
  outline-offset: -1px;
}

.primary {
  padding-inline: 14px;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
}

.composer {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 8px;
  padding: 12px 12px max(12px, var(--bottom-inset, 0px));
  border-top: 1px solid var(--border);
  background: var(--surface);
}

.composer .error {
  flex-basis: 100%;
}

textarea {
  flex: 1;
  max-height: 132px;
  border: 0;
  background: var(--muted-surface);
  resize: none;
}

textarea::placeholder {
  color: var(--secondary-text);
  opacity: 1;
}

.send {
  border-radius: 50%;
  background: var(--accent);
  color: var(--on-accent);
}
