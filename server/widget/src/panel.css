/* An important declaration inside a shadow root wins over every rule of the page. */
:host {
  all: initial !important;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

.widget {
  --gradient: #183a5d, #125f82, #137f9c;
  --background: #f4f7fa;
  --surface: #fff;
  --muted-surface: #edf2f7;
  --border: #e2e8f0;
  --input-border: #b9c5d3;
  --text: #14253a;
  --secondary-text: #566579;
  --primary: #183a5d;
  --on-primary: #fff;
  --link: #0b6e8a;
  --outgoing-bubble: #183a5d;
  --on-outgoing-bubble: #fff;
  --accent: #f8c009;
  --on-accent: #14253a;
  --danger: #b91c1c;
  --warning-surface: #fef3c7;
  --warning: #854d0e;
  --success-surface: #dcfce7;
  --success: #166534;
  position: fixed;
  z-index: 2147483000;
  inset-block-end: max(20px, env(safe-area-inset-bottom));
  inset-inline-end: 20px;
  color: var(--text);
  color-scheme: light dark;
  font:
    15px/1.4 Inter,
    system-ui,
    sans-serif;
}

@media (prefers-color-scheme: dark) {
  .widget {
    --gradient: #0e2238, #0f3b55, #11647a;
    --background: #0b1522;
    --surface: #142235;
    --muted-surface: #1d2f46;
    --border: #263a53;
    --input-border: #44597a;
    --text: #eaf1f8;
    --secondary-text: #9db0c5;
    --primary: #5ad7e8;
    --on-primary: #08202f;
    --link: #5ad7e8;
    --outgoing-bubble: #11586f;
    --danger: #fca5a5;
    --warning-surface: #3d3110;
    --warning: #f9d971;
    --success-surface: #123825;
    --success: #8fe3ae;
  }
}

svg {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

button {
  display: inline-grid;
  flex: none;
  place-items: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

button:active {
  opacity: 0.7;
}

button:disabled {
  opacity: 0.45;
  cursor: default;
}

.launcher {
  position: relative;
  width: 60px;
  height: 60px;
  border-radius: 50%;
  background: linear-gradient(135deg, var(--gradient));
  box-shadow: 0 8px 24px #0b152252;
  color: #fff;
}

.launcher svg {
  width: 32px;
  height: 32px;
  stroke-width: 1.8;
}

.badge {
  position: absolute;
  inset-block-start: -3px;
  inset-inline-end: -3px;
  min-width: 22px;
  padding-inline: 6px;
  border-radius: 11px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 12px;
  font-weight: 700;
  line-height: 22px;
}

.badge:empty {
  display: none;
}

.panel {
  display: flex;
  flex-direction: column;
  width: min(380px, 100vw - 40px);
  height: min(620px, 100dvh - 40px);
  overflow: hidden;
  border-radius: 24px;
  background: var(--background);
  box-shadow: 0 16px 48px #0b152247;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 16px 16px 38px;
  padding-inline-start: 20px;
  background: linear-gradient(135deg, var(--gradient));
  color: #fff;
  overflow-wrap: anywhere;
}

[dir='rtl'] .header {
  background: linear-gradient(225deg, var(--gradient));
}

h2 {
  font-size: 18px;
  line-height: 24px;
}

.team-status {
  font-size: 13px;
}

.team-status::before {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-inline-end: 6px;
  border-radius: 50%;
  background: var(--accent);
  content: '';
}

.team-status.is-online::before {
  background: #4ade80;
}

.close {
  border-radius: 50%;
  outline-color: #fff;
  background: #0b152240;
}

.scroll-area {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  margin-top: -24px;
  padding: 20px 16px 12px;
  overflow-y: auto;
  overscroll-behavior: contain;
  border-radius: 24px 24px 0 0;
  outline-offset: -2px;
  background: var(--background);
}

@media (max-width: 480px) {
  .panel {
    --bottom-inset: env(safe-area-inset-bottom);
    position: fixed;
    inset: auto 0 0;
    width: auto;
    height: min(680px, 100dvh - 12px);
    border-radius: 24px 24px 0 0;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .panel {
    animation: enter 160ms ease-out;
  }
}

@keyframes enter {
  from {
    transform: translateY(12px);
  }
}

@media print {
  .widget {
    display: none;
  }
}
