/* A multiline TextInput grows with its text on a phone, whereas a textarea has two fixed rows. */
textarea {
  field-sizing: content;
}

/* The browser's own image drag would cancel a pan gesture. */
img {
  pointer-events: none;
}
