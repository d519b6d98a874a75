.report {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px 40px;
  scroll-margin-top: 16px;
}

.report:target {
  border-color: var(--accent);
}

.report h3 {
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.017em;
}

.counts {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 10px;
}

.counts:empty {
  display: none;
}

.summary {
  max-width: 42rem;
  color: var(--text-secondary);
}

blockquote {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  padding-left: 12px;
  border-left: 3px solid var(--tone, var(--text-tertiary));
}

.originals ul {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(5rem, 1fr));
  align-items: end;
  gap: 8px;
}

.originals li a {
  display: block;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--neutral-tint);
  font-size: 0.72rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

.originals img {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  object-fit: cover;
  object-position: top;
}

.originals span {
  display: block;
  padding: 14px 0;
}

.originals img + span {
  padding: 4px 0;
}

.originals p {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 10px;
}

.button {
  flex: 1 0 auto;
  padding: 11px 14px;
  border: 1px solid var(--border);
  border-radius: 2em;
  background: var(--neutral-tint);
  font-size: 0.875rem;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}

@media screen and (min-width: 40em) {
  .report {
    grid-auto-flow: column;
    grid-auto-columns: 13rem;
  }
}
