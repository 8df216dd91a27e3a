/* A multiline input grows with its text on the phone. */
textarea {
  field-sizing: content;
}

/* Inter has no CJK glyphs. The browser chooses the fallback font's weight from font-weight. */
.font-inter-semibold,
.font-inter-bold {
  font-weight: 700;
  font-synthesis: none;
}
