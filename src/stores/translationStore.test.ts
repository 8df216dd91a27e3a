import { createSpotDetail } from '@dev/testing/factories/spots';

import {
  MAX_STORED_CHARACTERS,
  rememberLanguage,
  selectValidTranslations,
  storeTranslation,
  useTranslationStore,
} from './translationStore';

const spot = createSpotDetail({ name: '千本鳥居', sourceLang: 'ja' });

function listStoredNames(currentSpot: typeof spot) {
  return selectValidTranslations(useTranslationStore.getState(), currentSpot).map(
    ({ texts }) => texts.name,
  );
}

it('replaces the earlier translation into the same language', () => {
  storeTranslation(spot, 'en', { ...spot, name: 'Gates' });

  storeTranslation(spot, 'en', { ...spot, name: 'Senbon Torii' });

  expect(listStoredNames(spot)).toEqual(['Senbon Torii']);
});

it.each([{ tips: '朝が良い' }, { sourceLang: 'zh' }])(
  'ignores a translation after the edit %j',
  (changes) => {
    storeTranslation(spot, 'en', { ...spot, name: 'Senbon Torii' });

    expect(listStoredNames({ ...spot, ...changes })).toEqual([]);
  },
);

it('keeps a translation after an edit that changes no text', () => {
  storeTranslation(spot, 'en', { ...spot, name: 'Senbon Torii' });

  expect(listStoredNames({ ...spot, lat: 35, revision: 1 })).toEqual(['Senbon Torii']);
});

it('drops the oldest translation past the size limit', () => {
  const description = 'a'.repeat(MAX_STORED_CHARACTERS / 3);

  for (const language of ['en', 'es', 'zh']) {
    storeTranslation(spot, language, { ...spot, name: language, description });
  }

  expect(listStoredNames(spot)).toEqual(['zh', 'es']);
});

it('remembers the three latest distinct languages', () => {
  ['de', 'fr', 'es', 'it', 'es'].forEach(rememberLanguage);

  expect(useTranslationStore.getState().recentLanguages).toEqual(['es', 'it', 'fr']);
});
