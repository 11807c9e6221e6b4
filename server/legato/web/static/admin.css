/* Layout of the moderation pages; tokens come from site.css. */

body {
  max-width: 1040px;
}
.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 16px;
}
.compact {
  gap: 8px;
}
.section-heading {
  margin-top: 16px;
}
.cluster {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.cluster:not(:has(*)) {
  display: none;
}
.spread {
  justify-content: space-between;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  gap: 16px 28px;
}
@media (max-width: 760px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
.sign-in {
  max-width: 400px;
  margin: 6vh auto 0;
  padding: 28px;
}

.label {
  color: var(--muted-text);
  font-size: 0.6875rem;
  font-weight: 600;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.badge {
  padding: 2px 8px;
  border-radius: 6px;
  background: var(--raised-surface);
  color: var(--secondary-text);
  font-size: 0.6875rem;
  font-weight: 900;
  letter-spacing: 0.7px;
  text-transform: uppercase;
  white-space: nowrap;
}
.badge.open {
  background: var(--selected-surface);
  color: var(--accent-text);
}
.badge.actioned {
  color: var(--green);
}
.badge.warning {
  background: var(--warning-surface);
  color: var(--amber);
}
.count {
  color: var(--accent-text);
  font-variant-numeric: tabular-nums;
  font-weight: 900;
}
.banner {
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--selected-surface);
  font-weight: 600;
}
.error {
  color: var(--red);
  font-size: 0.8125rem;
  font-weight: 600;
}
.empty {
  padding: 64px 20px;
  text-align: center;
}

/* The isolation keeps direction marks in a user's text from reordering the page around it. */
.user-text {
  white-space: pre-wrap;
  unicode-bidi: isolate;
}
.note {
  padding-left: 12px;
  border-left: 2px solid var(--control-stroke);
  color: var(--secondary-text);
}
.snapshot {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
  padding: 16px;
  border-radius: 14px;
  background: var(--raised-surface);
}
.snapshot dl {
  flex: 1 1 180px;
  gap: 10px;
}
.snapshot img {
  width: 160px;
  border-radius: 10px;
}

.rows {
  padding: 0;
  list-style: none;
}
.rows.card {
  padding: 4px 20px;
}
.rows > li {
  padding: 14px 0;
}
.rows > li + li {
  border-top: 1px solid var(--border);
}

.field {
  display: grid;
  gap: 4px;
}
.field :is(input, textarea) {
  width: 100%;
  min-height: 44px;
  padding: 10px 0;
  border: 0;
  border-bottom: 1px solid var(--control-stroke);
  border-radius: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 1rem;
  resize: vertical;
}
.field textarea {
  padding: 12px 16px;
  border: 1px solid var(--control-stroke);
  border-radius: 14px;
  background: var(--raised-surface);
}
.field input:focus-visible {
  border-color: var(--accent-text);
  outline: 0;
  box-shadow: 0 1px 0 var(--accent-text);
}
