const COMPOSITION_PATTERNS = [
  // Hiragana awaiting conversion, a lone Hangul letter, or Zhuyin.
  /[\u3041-\u3096\u3131-\u318e\u3105-\u312f]$/,
  // Romaji or Pinyin after a character that is already converted.
  /[\u3041-\u30ff\u4e00-\u9fff][a-z\uff41-\uff5a']+$/,
  // The six-per-em space that iOS puts between unconverted Pinyin syllables.
  /\u2006/,
];

/**
 * True when `text` looks like an input method's unfinished composition.
 * React Native reports no composition events, so the text itself is the only evidence.
 */
export function isLikelyComposing(text: string, language: string): boolean {
  const isLikelyPinyin = language === 'zh' && /[a-z]$/.test(text);
  return isLikelyPinyin || COMPOSITION_PATTERNS.some((pattern) => pattern.test(text));
}

function foldLabel(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Compares one of the app's own labels with a query, ignoring case, width and accents. */
export function doesLabelStartWith(label: string, query: string): boolean {
  return foldLabel(label).startsWith(foldLabel(query));
}
