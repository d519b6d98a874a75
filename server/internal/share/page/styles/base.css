body {
  margin: 22px;
  font-family: system-ui, sans-serif;
}
