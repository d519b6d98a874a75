@page {
  size: A4;
  margin: 13mm 13mm 15mm;

  @bottom-right {
    content: 'Terang · Shared health reports · Page ' counter(page) ' of ' counter(pages);
    color: var(--text-secondary);
    font:
      7.5pt Manrope,
      sans-serif;
  }
}

@media print {
  :root {
    --background: #ffffff;
    --border: #d9d5cb;
    --card-padding: 12px;
    font-size: 12px;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }

  body {
    max-width: none;
    padding: 0;
  }

  a {
    text-decoration: none;
  }

  section {
    padding-top: 16px;
  }

  h2,
  h2 + .caption,
  .label,
  thead {
    break-after: avoid;
  }

  li,
  tr,
  .scroller,
  .report,
  .legend,
  footer {
    break-inside: avoid;
  }

  .originals {
    display: none;
  }

  ::details-content {
    content-visibility: visible;
  }

  .masthead {
    padding: 0 0 12px;
  }

  .card {
    margin-top: 8px;
    border-radius: 10px;
    box-decoration-break: clone;
  }

  .rows > li {
    padding: 6px 0;
  }

  .rows > .superseded {
    padding: 2px 0;
  }

  .summary {
    max-width: none;
  }

  .label {
    margin-top: 8px;
  }

  .panel {
    --heading-width: 20rem;
    --column-width: 6.2rem;
  }

  td small {
    min-width: 0;
  }

  summary {
    padding-block: 4px;
    list-style: none;
    break-after: avoid;
  }

  .panel,
  .scroller {
    overflow: visible;
  }

  th,
  td,
  thead th {
    padding-block: 1.5px;
  }

  tr > :first-child {
    position: static;
    background: none;
  }

  .value {
    width: auto;
  }

  .legend {
    gap: 3px;
    margin-top: 10px;
  }
}
