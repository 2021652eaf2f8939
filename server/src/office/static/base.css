:root {
  color-scheme: light dark;
  --target-size: 48px;
  --card-radius: 20px;
  --field-radius: 14px;
  --hover: color-mix(in srgb, var(--text) 8%, transparent);
  /* Keeps a focused control clear of the selection bar. */
  scroll-padding-block: 120px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.5 'Noto Sans',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.3;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.1875rem;
  line-height: 1.35;
}

h3 {
  color: var(--secondary-text);
  font-size: 0.9375rem;
  font-weight: 500;
}

strong {
  font-weight: 500;
}

a {
  color: inherit;
  text-decoration: none;
}

ol,
ul {
  padding: 0;
  list-style: none;
}

time {
  white-space: nowrap;
}

:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}

.lucide {
  flex: none;
  width: 1.25em;
  height: 1.25em;
}

.secondary,
.caption {
  color: var(--secondary-text);
}

.caption {
  font-size: 0.9375rem;
  font-weight: 400;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.neutral {
  --tone: var(--secondary-text);
}

.success {
  --tone: var(--accent);
}

.warning {
  --tone: var(--warning);
}

.danger {
  --tone: var(--danger);
}

.special {
  --tone: var(--special);
}
