:root {
  color-scheme: light dark;
  --page-width: 520px;
  --header: linear-gradient(135deg, #183a5d, #125f82, #137f9c);
  --background: #f4f7fa;
  --surface: #ffffff;
  --border: #b9c5d3;
  --text: #14253a;
  --secondary-text: #566579;
  --primary: #183a5d;
  --on-primary: #ffffff;
  --link: #0b6e8a;
  --error-background: #fee2e2;
  --error-text: #b91c1c;
  --success-background: #dcfce7;
  --success-text: #166534;
}

@media (prefers-color-scheme: dark) {
  :root {
    --header: linear-gradient(135deg, #0e2238, #0f3b55, #11647a);
    --background: #0b1522;
    --surface: #142235;
    --border: #263a53;
    --text: #eaf1f8;
    --secondary-text: #9db0c5;
    --primary: #5ad7e8;
    --on-primary: #08202f;
    --link: #5ad7e8;
    --error-background: #461c22;
    --error-text: #fca5a5;
    --success-background: #123825;
    --success-text: #8fe3ae;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

header {
  padding: 48px max(24px, (100% - var(--page-width)) / 2 + 24px) 60px;
  background: var(--header);
  color: #ffffff;
}

h1 {
  margin-block: 12px 4px;
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.02em;
}

main,
form {
  display: grid;
  gap: 16px;
}

main {
  max-width: var(--page-width);
  margin: -28px auto 48px;
  padding: 28px 24px;
  border-radius: 28px;
  background: var(--background);
}

@media (min-width: 600px) {
  main {
    background: var(--surface);
    box-shadow: 0 8px 32px rgb(20 37 58 / 12%);
  }
}

a {
  color: var(--link);
  font-weight: 600;
}

label,
.field {
  display: grid;
  gap: 8px;
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 600;
}

input,
select,
textarea {
  width: 100%;
  min-height: 50px;
  padding: 12px 14px;
  border: 1px solid var(--border);
  border-radius: 14px;
  background: var(--surface);
  color: var(--text);
  font: inherit;
  font-size: 1rem;
  font-weight: 400;
}

textarea {
  resize: vertical;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 1px;
}

[aria-invalid='true'] {
  border-color: var(--error-text);
}

.button {
  display: grid;
  place-items: center;
  min-height: 52px;
  padding: 12px 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: var(--on-primary);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button:active {
  opacity: 0.85;
}

.hint,
.field-error {
  color: var(--secondary-text);
  font-size: 0.875rem;
  font-weight: 400;
}

.field-error {
  color: var(--error-text);
}

.notice {
  padding: 14px 16px;
  border-radius: 14px;
}

.notice.error {
  background: var(--error-background);
  color: var(--error-text);
}

.notice.success {
  background: var(--success-background);
  color: var(--success-text);
}
