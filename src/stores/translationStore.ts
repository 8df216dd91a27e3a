import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { pickSpotTexts, serializeSourceText, type SpotTexts } from '@/lib/translation/spotTexts';

import { createPersistOptions } from './deviceStorage';

const MAX_RECENT_LANGUAGES = 3;
// Android cannot read back a stored value of 2 MB, and a character takes up to 3 bytes.
export const MAX_STORED_CHARACTERS = 400_000;

type SourceSpot = SpotTexts & { id: string; sourceLang: string };

interface StoredTranslation {
  spotId: string;
  language: string;
  /** What was translated. The entry is ignored once the spot's text differs. */
  sourceText: string;
  texts: SpotTexts;
}

interface TranslationState {
  /** Newest first. The first is the remembered choice. */
  recentLanguages: string[];
  /** Newest first. */
  translations: StoredTranslation[];
}

export const useTranslationStore = create<TranslationState>()(
  persist(
    (): TranslationState => ({ recentLanguages: [], translations: [] }),
    createPersistOptions('translations'),
  ),
);

export function rememberLanguage(language: string): void {
  useTranslationStore.setState(({ recentLanguages }) => ({
    recentLanguages: [...new Set([language, ...recentLanguages])].slice(0, MAX_RECENT_LANGUAGES),
  }));
}

/** Keeps `texts` on the device, and drops the oldest translations past the size limit. */
export function storeTranslation(spot: SourceSpot, language: string, texts: SpotTexts): void {
  const sourceText = serializeSourceText(spot);
  const added = { spotId: spot.id, language, sourceText, texts: pickSpotTexts(texts) };
  const others = useTranslationStore
    .getState()
    .translations.filter((entry) => entry.spotId !== spot.id || entry.language !== language);
  let characterCount = 0;
  const translations = [added, ...others].filter((entry) => {
    characterCount += JSON.stringify(entry).length;
    return characterCount <= MAX_STORED_CHARACTERS;
  });
  useTranslationStore.setState({ translations });
}

/** Returns the stored translations that were made from the present text of `spot`. */
export function selectValidTranslations(
  state: TranslationState,
  spot: SourceSpot,
): StoredTranslation[] {
  const sourceText = serializeSourceText(spot);
  return state.translations.filter(
    (entry) => entry.spotId === spot.id && entry.sourceText === sourceText,
  );
}
