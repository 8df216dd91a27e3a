/* A multiline input grows with its text on the phone. */
textarea {
  field-sizing: content;
}
