.panel {
  --heading-width: 9.25rem;
  --column-width: 3.6rem;
  --last-column-width: var(--column-width);
  padding: 0;
  overflow: hidden;
}

/* Snapping keeps the sticky column from hiding the first digit of a value. */
.scroller {
  scroll-snap-type: x mandatory;
  scroll-padding-left: min(var(--heading-width), 44vw);
  overflow-x: auto;
  outline-offset: -2px;
  scrollbar-width: thin;
}

table {
  width: 100%;
  border-spacing: 0;
  font-size: 0.875rem;
  line-height: 1.3;
  text-align: left;
}

th,
td {
  padding: 9px 4px;
  font-weight: 400;
  vertical-align: baseline;
}

tbody tr > * {
  border-top: 1px solid var(--border);
}

thead th {
  width: var(--column-width);
  min-width: var(--column-width);
  padding-block: 6px;
  vertical-align: middle;
}

thead th + th {
  scroll-snap-align: start;
}

/* The last column fills the scrollport, so that scrolling ends on a snap position. */
thead th:nth-child(n + 5):last-child {
  min-width: var(--last-column-width);
}

thead th:last-child {
  width: auto;
}

thead h3 {
  font-weight: 800;
  letter-spacing: -0.015em;
}

thead a {
  display: block;
  padding: 6px;
  color: var(--text-secondary);
  font-size: 0.78rem;
  text-decoration: none;
  white-space: nowrap;
}

thead a b {
  display: block;
  color: var(--text);
}

tr > :first-child {
  position: sticky;
  left: 0;
  width: var(--heading-width);
  min-width: min(var(--heading-width), 44vw);
  max-width: 44vw;
  padding-inline: var(--card-padding) 8px;
  border-right: 1px solid var(--border);
  background: var(--card);
}

tbody th b {
  font-weight: 600;
}

table small {
  display: block;
  color: var(--text-tertiary);
  font-size: 0.72rem;
}

td small {
  min-width: 5.75rem;
  padding-left: 6px;
}

td .tag {
  display: table;
  margin: 3px 0 0 2px;
}

td div + div {
  margin-top: 6px;
}

.value,
.missing {
  display: inline-block;
  padding: 2px 6px;
  border-radius: 7px;
}

.value {
  width: max-content;
  max-width: 6.5rem;
  background: var(--tone-tint);
  color: var(--tone);
  font-weight: 500;
  font-variant-numeric: tabular-nums;
}

.panel > .scroller td:first-of-type .value:not(.unconfirmed) {
  font-weight: 800;
}

.value b {
  font-size: 0.72rem;
  font-weight: 800;
}

.missing {
  color: var(--text-tertiary);
}

summary {
  padding: 13px var(--card-padding);
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 700;
  cursor: pointer;
}

summary,
details .scroller {
  border-top: 1px solid var(--border);
}

.legend {
  display: grid;
  gap: 8px;
  margin-top: 16px;
}

.legend div {
  display: grid;
  grid-template-columns: 7.25rem 1fr;
  align-items: baseline;
}

@media screen and (max-width: 30em) {
  .panel {
    --last-column-width: calc(100vw - 2 * var(--gutter) - min(var(--heading-width), 44vw) - 2px);
  }
}

@media print, (min-width: 56em) {
  .panel {
    --heading-width: 22rem;
    --column-width: 6.4rem;
  }

  tr > :first-child {
    padding-right: 14px;
  }

  tbody th div {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    justify-content: space-between;
    column-gap: 10px;
  }

  .scroll-hint {
    display: none;
  }
}
