import { createFormatters } from './formatters';
import { i18n } from './i18n';
import { selectUiLanguage } from './languages';

function listPlaceholders(section: object, prefix = ''): [string, string[]][] {
  return Object.entries(section).flatMap(([key, value]): [string, string[]][] => {
    if (typeof value !== 'string') return listPlaceholders(value, `${prefix}${key}.`);
    const names = [...value.matchAll(/{{(\w+)/g)].map((match) => String(match[1]));
    return key.endsWith('_one') ? [] : [[prefix + key, [...new Set(names)].sort()]];
  });
}

const getPlaceholders = (language: string) =>
  Object.fromEntries(listPlaceholders(i18n.getResourceBundle(language, 'translation')));

it.each(['es', 'ja', 'zh'])(
  'gives every %s string the placeholders of the English one',
  (language) => {
    expect(getPlaceholders(language)).toEqual(getPlaceholders('en'));
  },
);

it.each([
  ['en', 1, '1 spot'],
  ['en', 1200, '1,200 spots'],
  ['es', 1, '1 lugar'],
  ['ja', 1, '1スポット'],
])('pluralises a count in %s', (language, count, expectedText) => {
  expect(i18n.t('spots.count', { lng: language, count })).toBe(expectedText);
});

it.each([
  ['en', 'Grisons, Switzerland'],
  ['es', 'Grisons, Suiza'],
  ['ja', 'スイス・Grisons'],
  ['zh', '瑞士 · Grisons'],
])('names a region and its country in %s', (language, expectedText) => {
  const { formatRegion } = createFormatters(language, false);

  expect(formatRegion({ region: 'Grisons', countryCode: 'CH' })).toBe(expectedText);
});

it('uses the first device language that the app ships in', () => {
  expect(selectUiLanguage(['de', 'ja', 'en'])).toBe('ja');
});

it('falls back to English', () => {
  expect(selectUiLanguage(['de'])).toBe('en');
});
