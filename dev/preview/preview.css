/* A multiline TextInput grows with its text on a device. */
textarea {
  field-sizing: content;
}
