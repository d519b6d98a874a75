.card.rows {
  padding-block: 2px;
}

.rows > li {
  padding: 14px 0;
}

.rows > li + li {
  border-top: 1px solid var(--border);
}

.flagged,
.line {
  display: grid;
  grid-template-columns: minmax(0, 1fr) fit-content(55%);
  align-items: start;
  gap: 0 12px;
}

.flagged-value,
.line > div + p {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: end;
  gap: 2px 8px;
  text-align: right;
  overflow-wrap: anywhere;
}

.quantity {
  color: var(--text-secondary);
  font-size: 0.78rem;
}

.quantity b {
  color: var(--text);
  font-size: 0.97rem;
  font-variant-numeric: tabular-nums;
}

.flagged .quantity b {
  font-size: 1.25rem;
  font-weight: 800;
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.quantity.unconfirmed b,
.value.unconfirmed {
  color: var(--text-secondary);
  font-style: italic;
  font-weight: 500;
}

.flagged-range {
  grid-column: 1 / -1;
}

.flagged-range {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  gap: 0 10px;
}

.superseded {
  display: grid;
  grid-template-columns: minmax(0, 1fr) repeat(2, min(5.75rem, 33%));
  align-items: center;
  column-gap: 6px;
}

.rows > .superseded {
  padding: 9px 0;
  font-size: 0.875rem;
}

.superseded small {
  color: var(--text-secondary);
  font-size: 0.72rem;
}

.superseded a {
  display: table;
  padding: 3px 0 3px 6px;
  text-decoration: none;
}

.range-bar {
  width: 100%;
  height: 16px;
  margin: 8px 0 4px;
}

.range-bar .track {
  fill: var(--border);
}

.range-bar .band {
  fill: var(--accent);
  opacity: 0.4;
}

.range-bar .previous {
  fill: var(--card);
  stroke: var(--text-tertiary);
  stroke-width: 1.5;
}

.range-bar .current {
  fill: var(--warning);
  stroke: var(--card);
  stroke-width: 2;
}

.range-bar.critical .current {
  fill: var(--danger);
}

@media (max-width: 22.5em) {
  .flagged-value,
  .line > div + p {
    flex-direction: column;
    align-items: end;
  }
}

@media print, (min-width: 56em) {
  .flagged {
    grid-template-columns: minmax(0, 1fr) 15rem 22rem;
    align-items: center;
    column-gap: 28px;
  }

  .superseded {
    grid-template-columns: 1fr 11rem 22.1rem;
  }

  .flagged-range {
    grid-column: auto;
  }

  .range-bar {
    margin-top: 0;
  }
}
