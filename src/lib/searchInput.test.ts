import { doesLabelStartWith, isLikelyComposing } from './searchInput';

it.each([
  ['せんぼん', 'ja'],
  ['千本t', 'ja'],
  ['서ㅇ', 'en'],
  ['gu\u2006gong', 'en'],
  ['gugong', 'zh'],
])('treats %s as unfinished input in %s', (text, language) => {
  expect(isLikelyComposing(text, language)).toBe(true);
});

it.each([
  ['千本鳥居', 'ja'],
  ['tower', 'en'],
  ['故宫', 'zh'],
])('treats %s as finished input in %s', (text, language) => {
  expect(isLikelyComposing(text, language)).toBe(false);
});

it('matches the start of a label without its accents or case', () => {
  expect(doesLabelStartWith('Aéreo', 'AER')).toBe(true);
});

it('does not match the middle of a label', () => {
  expect(doesLabelStartWith('Railway', 'way')).toBe(false);
});
