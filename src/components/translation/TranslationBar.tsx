import type { SpotTranslationState } from '@/hooks/translation/useSpotTranslation';

import { LanguageSheet } from './LanguageSheet';
import { TranslationStatus } from './TranslationStatus';

/** Offers a translation of a spot that is not in the reader's language, and hosts the sheet. */
export function TranslationBar({ translation }: { translation: SpotTranslationState }) {
  const { originalSpot, targetLanguage, isLanguageSheetOpen } = translation;
  return (
    <>
      {targetLanguage && (
        <TranslationStatus translation={translation} targetLanguage={targetLanguage} />
      )}
      {isLanguageSheetOpen && (
        <LanguageSheet
          spot={originalSpot}
          selectedLanguage={targetLanguage}
          onSelect={translation.selectLanguage}
          onClose={() => translation.setIsLanguageSheetOpen(false)}
        />
      )}
    </>
  );
}
