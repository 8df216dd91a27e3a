import type { SpotTranslationState } from '@/hooks/translation/useSpotTranslation';

export function TranslationBar(_props: { translation: SpotTranslationState }) {
  return null;
}
