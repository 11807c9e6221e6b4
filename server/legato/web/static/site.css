/* The app's design tokens, and the elements that legal and moderation pages share. */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.woff2');
}
@font-face {
  font-family: Inter;
  font-weight: 900;
  font-display: swap;
  src: url('fonts/Inter-Black.woff2');
}

:root {
  color-scheme: dark light;
  --background: #050505;
  --card: #121212;
  --raised-surface: #1e1e1e;
  --selected-surface: #25180f;
  --warning-surface: #2a1e0b;
  --border: #2a2a2a;
  --control-stroke: #737373;
  --text: #f5f5f5;
  --secondary-text: #b8b8b8;
  --muted-text: #8f8f8f;
  --accent: #ff7a33;
  --on-accent: #0a0a0a;
  --accent-text: #ff7a33;
  --green: #34d399;
  --amber: #ffb84d;
  --red: #f87171;
}

@media (prefers-color-scheme: light) {
  :root {
    --background: #fafafa;
    --card: #ffffff;
    --raised-surface: #f1f1f1;
    --selected-surface: #fff1e8;
    --warning-surface: #fff1d6;
    --border: #e5e5e5;
    --control-stroke: #8a8a8a;
    --text: #111111;
    --secondary-text: #4a4a4a;
    --muted-text: #636363;
    --accent-text: #b5430a;
    --green: #047857;
    --amber: #965200;
    --red: #c62828;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 720px;
  margin: 0 auto;
  padding: 0 20px 64px;
  background: var(--background);
  color: var(--text);
  font: 400 0.9375rem/1.5 Inter, system-ui, sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.75rem;
  font-weight: 900;
  letter-spacing: -0.5px;
  line-height: 1.2;
}
h2 {
  font-size: 1.0625rem;
  font-weight: 900;
  letter-spacing: -0.3px;
  line-height: 1.3;
}
strong {
  color: var(--text);
  font-weight: 600;
}
a {
  color: var(--accent-text);
  text-underline-offset: 3px;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 24px;
  padding: 20px 0 32px;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.625rem;
  font-weight: 900;
  letter-spacing: -0.8px;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
}
.tabs a,
.tabs button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 999px;
  background: none;
  color: var(--muted-text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.tabs :is(a, button):hover {
  color: var(--text);
}
.tabs [aria-current='page'] {
  background: var(--raised-surface);
  color: var(--text);
}

.card {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 18px;
  background: var(--card);
}
.caption {
  color: var(--muted-text);
  font-size: 0.8125rem;
}
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 0 24px;
  border: 0;
  border-radius: 999px;
  background: var(--raised-surface);
  color: var(--text);
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  transform: scale(0.98);
}
.button.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.button.destructive {
  color: var(--red);
}

.document {
  color: var(--secondary-text);
  font-size: 1rem;
  line-height: 1.6;
}
.document :is(h1, h2) {
  color: var(--text);
}
.document h1 {
  font-size: 2.125rem;
}
.document h2 {
  font-size: 1.25rem;
}
.document > h2 {
  margin-top: 40px;
}
.document :is(p, ul, ol) {
  margin-top: 12px;
}
.document :is(ul, ol) {
  padding-left: 22px;
}
.document li + li {
  margin-top: 8px;
}
.document li::marker {
  color: var(--accent-text);
  font-weight: 600;
}
.document .card {
  margin-top: 24px;
}
.document .card > :first-child {
  margin-top: 0;
}
.site-footer {
  margin-top: 48px;
  padding-top: 20px;
  border-top: 1px solid var(--border);
}
