const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
const LANGUAGE_ALIASES: Record<string, string> = { iw: 'he', in: 'id', no: 'nb', fil: 'tl' };

/** Reduces a BCP 47 tag as the server does: only `zh-Hant` and `pt-BR` keep a subtag. */
export function normalizeLanguage(tag: string): string {
  const [language = '', ...subtags] = tag.toLowerCase().split('-');
  if (language === 'zh' && !subtags.includes('hans')) {
    if (subtags.some((subtag) => TRADITIONAL_CHINESE_SUBTAGS.includes(subtag))) return 'zh-Hant';
  }
  if (language === 'pt' && subtags.includes('br')) return 'pt-BR';
  return LANGUAGE_ALIASES[language] ?? language;
}

/** Readers of one Portuguese need no translation of the other. The Chinese scripts differ. */
export function isSameLanguage(tag: string, otherTag: string): boolean {
  const getWrittenLanguage = (value: string) => normalizeLanguage(value).replace('pt-BR', 'pt');
  return getWrittenLanguage(tag) === getWrittenLanguage(otherTag);
}
