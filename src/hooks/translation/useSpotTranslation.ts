import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

import { hasErrorCode, NETWORK_ERROR_CODE } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { describeError } from '@/i18n/errorMessages';
import { isSameLanguage } from '@/lib/translation/languageTags';
import { pickSpotTexts } from '@/lib/translation/spotTexts';
import { addDirectionMarks, isRightToLeft } from '@/lib/translation/writingDirection';
import { showToast } from '@/stores/feedbackStore';
import { useSettingsStore } from '@/stores/settingsStore';
import { rememberLanguage } from '@/stores/translationStore';

import { useReaderLanguages } from './useReaderLanguages';
import { useTranslatedTexts } from './useTranslatedTexts';

const RIGHT_TO_LEFT_STYLE: TextStyle = { textAlign: 'right', writingDirection: 'rtl' };

export interface SpotTranslationState {
  originalSpot: Schemas['SpotDetail'];
  /** The spot with its text fields in the language that is on screen. Never the input of an edit. */
  displayedSpot: Schemas['SpotDetail'];
  /** Aligns the displayed text for its language's writing direction. */
  textStyle: TextStyle | undefined;
  status: 'original' | 'translating' | 'translated';
  /** The language that is shown or offered. Undefined when the spot is in the reader's own. */
  targetLanguage: string | undefined;
  isLanguageSheetOpen: boolean;
  setIsLanguageSheetOpen: (isOpen: boolean) => void;
  translateTo: (language: string) => void;
  /** Translates, and remembers `language` for other spots. */
  selectLanguage: (language: string) => void;
  showOriginal: () => void;
}

export function useSpotTranslation(spot: Schemas['SpotDetail']): SpotTranslationState {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const readerLanguages = useReaderLanguages();
  const translatesAutomatically = useSettingsStore((state) => state.translatesAutomatically);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);
  // Undefined until the user decides for this spot; null for the original.
  const [chosenLanguage, setChosenLanguage] = useState<string | null>();

  const isSourceLanguage = (language: string) => isSameLanguage(language, spot.sourceLang);
  const offeredLanguage = readerLanguages.find((language) => !isSourceLanguage(language));
  const isAutomatic = translatesAutomatically && !readerLanguages.some(isSourceLanguage);
  const requestedLanguage =
    (chosenLanguage === undefined && isAutomatic ? offeredLanguage : chosenLanguage) ?? null;

  const texts = useTranslatedTexts(spot, requestedLanguage, (error) => {
    setChosenLanguage(null);
    const isNetworkError = hasErrorCode(error, NETWORK_ERROR_CODE);
    showToast(isNetworkError && !isOnline ? t('translation.offline') : describeError(error));
  });
  const isRightToLeftText = isRightToLeft((texts && requestedLanguage) ?? spot.sourceLang);
  const markedTexts = texts && isRightToLeftText ? pickSpotTexts(texts, addDirectionMarks) : texts;

  return {
    originalSpot: spot,
    displayedSpot: { ...spot, ...markedTexts },
    textStyle: isRightToLeftText ? RIGHT_TO_LEFT_STYLE : undefined,
    status: texts ? 'translated' : requestedLanguage ? 'translating' : 'original',
    targetLanguage: requestedLanguage ?? offeredLanguage,
    isLanguageSheetOpen,
    setIsLanguageSheetOpen,
    translateTo: setChosenLanguage,
    selectLanguage(language) {
      rememberLanguage(language);
      setChosenLanguage(language);
    },
    showOriginal: () => setChosenLanguage(null),
  };
}
