import { isSameLanguage, normalizeLanguage } from './languageTags';

it.each([
  ['en-US', 'en'],
  ['zh-CN', 'zh'],
  ['zh-Hans-HK', 'zh'],
  ['zh-TW', 'zh-Hant'],
  ['pt-BR', 'pt-BR'],
  ['pt-PT', 'pt'],
  ['iw-IL', 'he'],
])('normalizes %s to %s', (tag, expectedLanguage) => {
  expect(normalizeLanguage(tag)).toBe(expectedLanguage);
});

it.each([
  ['en-GB', 'en-US', true],
  ['pt-BR', 'pt', true],
  ['zh-TW', 'zh', false],
  ['ja', 'zh', false],
])('compares %s and %s as the same language: %s', (tag, otherTag, expectedResult) => {
  expect(isSameLanguage(tag, otherTag)).toBe(expectedResult);
});
