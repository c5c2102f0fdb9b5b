* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

:focus-visible {
  outline: 2px solid var(--focus-outline);
  outline-offset: 2px;
}

/* Typography */

body {
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.4 Inter,
    system-ui,
    sans-serif;
}

h1 {
  font-size: clamp(1.625rem, 5vw, 2.125rem);
  line-height: 1.2;
}

h2,
.error-page h1 {
  font-size: 1.375rem;
  line-height: 1.25;
}

strong,
b {
  font-weight: 600;
}

code {
  padding: 2px 6px;
  border-radius: 6px;
  background: var(--surface-raised);
  font: inherit;
  font-weight: 500;
}

li {
  list-style: none;
}

.secondary,
.caption,
.section-title {
  color: var(--text-secondary);
}

.caption,
.section-title {
  font-size: 0.8125rem;
}

.section-title {
  margin-bottom: 8px;
  font-weight: 600;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

/* Layout */

.header {
  border-bottom: 1px solid var(--border);
  background: var(--bar-background);
}

.header-content,
.content {
  max-width: 928px;
  margin: 0 auto;
}

.header-content,
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}

.header-content {
  min-height: 68px;
  padding: 8px 16px;
}

.row-text {
  display: grid;
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.content,
.columns,
.sections {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px;
}

.content {
  padding: 20px 16px 48px;
}

.stack,
.introduction {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.centered {
  text-align: center;
  text-wrap: balance;
}

.card {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}

.error-page {
  width: min(100%, 440px);
  margin: 0 auto;
}

.features {
  display: none;
}

@media (min-width: 760px) {
  .content {
    padding-top: 40px;
  }

  .columns {
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: 32px;
  }

  .card.stack {
    padding: 24px;
  }

  .features {
    display: grid;
    gap: 20px;
    margin-top: 12px;
  }
}

/* Controls */

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 20px;
  border: 0;
  border-radius: 26px;
  background: var(--surface-raised);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  transition: opacity 150ms;
}

.button:hover {
  opacity: 0.9;
}

.button:active {
  opacity: 0.7;
}

.button.compact {
  min-height: 44px;
  padding: 8px 16px;
  font-size: 0.9375rem;
}

.button.primary {
  background: var(--primary);
  color: var(--text-on-accent);
}

.button.destructive {
  background: var(--destructive);
  color: var(--text-on-accent);
}

.field {
  display: grid;
  gap: 8px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  outline-offset: -1px;
  background: var(--background);
  color: var(--text);
  font-family: inherit;
  font-size: 1.0625rem;
}

.field input::placeholder {
  color: var(--text-secondary);
}

/* Icons and labels */

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}

.icon-tile,
.avatar,
.status-icon,
.steps li::before {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
}

.icon-tile,
.chip,
.steps li::before {
  background: var(--primary-surface);
  color: var(--primary-text);
}

.icon-tile {
  border-radius: 14px;
}

.icon-tile.inactive {
  background: var(--surface-raised);
  color: var(--text-secondary);
}

.avatar {
  background: var(--avatar);
  color: var(--text-on-accent);
  font-weight: 600;
}

.status-icon {
  align-self: center;
  width: 88px;
  height: 88px;
  font-size: 2.125rem;
}

.chip {
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 6px 12px;
  border-radius: 20px;
  font-size: 0.9375rem;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}

.notice {
  outline: none;
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.9375rem;
  font-weight: 500;
}

.success {
  background: var(--success-surface);
  color: var(--success-text);
}

.warning {
  background: var(--warning-surface);
  color: var(--warning-text);
}

.error {
  background: var(--error-surface);
  color: var(--error-text);
}

/* Instructions */

.steps {
  display: grid;
  gap: 12px;
  counter-reset: step;
  font-size: 0.9375rem;
}

.steps li {
  position: relative;
  min-height: 28px;
  padding: 3px 0 0 40px;
  line-height: 1.5;
  counter-increment: step;
}

.steps li::before {
  content: counter(step);
  position: absolute;
  top: 0;
  left: 0;
  width: 28px;
  height: 28px;
  font-weight: 600;
}

/* Pairing code and phones */

.code-panel {
  align-items: center;
  justify-content: center;
  min-height: 384px;
}

.qr-code {
  width: min(100%, 300px);
  overflow: hidden;
  border-radius: 16px;
}

.qr-code svg {
  display: block;
}

.phones li + li {
  margin-top: 16px;
  padding-top: 16px;
  border-top: 1px solid var(--border);
}

.dates {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 4px 12px;
  margin-top: 12px;
}

.dates dd {
  text-align: right;
}

.dialog {
  width: min(100% - 32px, 400px);
  margin: auto;
  padding: 24px;
  border-radius: 24px;
  color: inherit;
}

.dialog::backdrop {
  background: #000000a6;
}
