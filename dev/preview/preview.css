/* A multiline TextInput grows with its text on a device. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout on a device, and with it the scroll position of its list. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
