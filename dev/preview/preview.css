/* A multiline input grows with its text on the phone. */
textarea {
  field-sizing: content;
}

/* Tailwind's reset would replace the colour that placeholderTextColor sets. */
::placeholder,
:placeholder-shown {
  color: var(--placeholderTextColor) !important;
}

/* Inter has no CJK glyphs, and the browser's own fallback is never bold. */
.font-inter-semibold {
  font-family: Inter_600SemiBold, 'Noto Sans CJK JP' !important;
}

.font-inter-bold {
  font-family: Inter_700Bold, 'Noto Sans CJK JP' !important;
}

.font-inter-semibold,
.font-inter-bold {
  font-weight: 700;
  font-synthesis: none;
}
