input[readonly] {
  background: none;
  color: var(--secondary-text);
}

#password:focus-visible {
  outline-offset: -1px;
}

#password[aria-invalid='true'] {
  outline-color: var(--error-text);
}

[dir='rtl'] input {
  text-align: right;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 44px;
  margin-block: -8px;
  color: var(--text);
  font-size: 1rem;
  font-weight: 400;
}

.checkbox input {
  width: 20px;
  min-height: 20px;
  accent-color: var(--primary);
}

.account dd {
  margin-block-end: 12px;
  font-weight: 600;
  user-select: all;
}
