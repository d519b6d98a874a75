* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

html {
  -webkit-text-size-adjust: 100%;
}

body {
  max-width: 64rem;
  margin: 0 auto;
  padding: 0 var(--gutter) 40px;
  background: var(--background);
  color: var(--text);
  font:
    0.9375rem / 1.47 Manrope,
    system-ui,
    sans-serif;
  word-spacing: 0.06em;
  text-rendering: geometricPrecision;
  overflow-wrap: break-word;
}

h1 {
  font-size: clamp(1.625rem, 7.2vw, 2.25rem);
  font-weight: 800;
  line-height: 1.17;
  letter-spacing: -0.032em;
}

h2 {
  font-size: 1.375rem;
  font-weight: 800;
  letter-spacing: -0.025em;
}

h3 {
  font-size: 0.97rem;
  font-weight: 700;
  line-height: 1.35;
}

b {
  font-weight: 700;
}

a {
  color: inherit;
  text-decoration-thickness: 1px;
  text-decoration-color: color-mix(in srgb, currentColor 35%, transparent);
  text-underline-offset: 3px;
}

a:hover,
a:active {
  color: var(--accent);
}

:focus-visible {
  outline: 2px solid var(--accent);
}

abbr {
  text-decoration: none;
}

ul {
  list-style: none;
}

section {
  padding-top: 28px;
}

footer {
  display: grid;
  gap: 6px;
  margin-top: 28px;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 18px 0 26px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 1.125rem;
  font-weight: 800;
  letter-spacing: -0.02em;
}

.brand img {
  border-radius: 11px;
}

.overview {
  display: grid;
  gap: 18px 40px;
  align-items: end;
}

.introduction {
  max-width: 32rem;
  margin-top: 8px;
  color: var(--text-secondary);
}

.overline,
.label {
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.2px;
}

.overline {
  margin-bottom: 2px;
  color: var(--accent);
}

.label {
  margin: 16px 0 4px;
  color: var(--text-tertiary);
}

.caption {
  color: var(--text-secondary);
  font-size: 0.78rem;
  line-height: 1.45;
}

.card {
  margin-top: 12px;
  padding: var(--card-padding);
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

nav {
  display: flex;
  gap: 10px;
}

nav .card {
  flex: 1;
  margin: 0;
  padding: 12px var(--card-padding);
  color: var(--text-secondary);
  font-size: 0.8125rem;
  font-weight: 700;
  text-decoration: none;
}

nav .card:hover,
nav .card:active {
  border-color: var(--accent);
}

nav b {
  display: block;
  color: var(--tone, var(--text));
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.15;
  letter-spacing: -0.03em;
}

.badge,
.tag,
.notice {
  background: var(--tone-tint);
  color: var(--tone);
}

.badge {
  display: inline-block;
  padding: 3px 10px;
  border-radius: 1em;
  font-size: 0.78rem;
  font-weight: 700;
  white-space: nowrap;
}

.tag {
  display: inline-block;
  padding: 0 5px;
  border: 1px dashed var(--tone-tint, var(--text-tertiary));
  border-radius: 6px;
  font-size: 0.72rem;
  font-weight: 700;
}

.notice {
  margin-top: 12px;
  padding: 12px 14px;
  border-radius: 14px;
  font-size: 0.875rem;
  font-weight: 600;
}

.message {
  max-width: 28rem;
  margin: 12vh auto 0;
  padding: 36px 24px;
  text-align: center;
}

.message h1 {
  margin: 14px 0 10px;
  font-size: 1.75rem;
}

.message p {
  color: var(--text-secondary);
}

.message svg {
  width: 64px;
  border-radius: 20px;
  background: var(--accent-tint);
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

@media print, (min-width: 56em) {
  .overview {
    grid-template-columns: 1fr 22rem;
  }
}
