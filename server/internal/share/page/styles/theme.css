@font-face {
  font-family: Manrope;
  font-weight: 200 800;
  font-display: swap;
  src: url('/assets/manrope-latin.woff2') format('woff2');
}

/* Superscript digits and comparators. */
@font-face {
  font-family: Manrope;
  font-weight: 200 800;
  font-display: swap;
  src: url('/assets/manrope-symbols.woff2') format('woff2');
  unicode-range: U+2070, U+2074-2079, U+2264-2265;
}

/* The app's colour tokens. */
:root {
  color-scheme: light;
  --background: #f5f2eb;
  --card: #ffffff;
  --border: #ece8df;
  --text: #141414;
  --text-secondary: #5a5a52;
  --text-tertiary: #6b6b64;
  --accent: #0f735e;
  --accent-tint: #e7f0ec;
  --warning: #8a5a00;
  --warning-tint: #fbf0d9;
  --danger: #b3261e;
  --danger-tint: #f9eae8;
  --info: #1d5e93;
  --info-tint: #deedfb;
  --neutral-tint: #f1efe9;
  --gutter: 22px;
  --card-padding: 18px;
}

@media screen and (prefers-color-scheme: dark) {
  :root {
    color-scheme: dark;
    --background: #0e1512;
    --card: #1b221f;
    --border: #ffffff1a;
    --text: #ffffff;
    --text-secondary: #b2b4b3;
    --text-tertiary: #959997;
    --accent: #7fd9c0;
    --accent-tint: #1e302a;
    --warning: #e9c46a;
    --warning-tint: #312e1f;
    --danger: #e5837b;
    --danger-tint: #2f2422;
    --info: #8fc2ef;
    --info-tint: #1f2e35;
    --neutral-tint: #262c2a;
  }
}

@media (max-width: 22.5em) {
  :root {
    --gutter: 14px;
    --card-padding: 14px;
  }
}

.accent {
  --tone: var(--accent);
  --tone-tint: var(--accent-tint);
}

.warning {
  --tone: var(--warning);
  --tone-tint: var(--warning-tint);
}

.danger {
  --tone: var(--danger);
  --tone-tint: var(--danger-tint);
}

.info {
  --tone: var(--info);
  --tone-tint: var(--info-tint);
}

.neutral {
  --tone: var(--text-secondary);
  --tone-tint: var(--neutral-tint);
}
