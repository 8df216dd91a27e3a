import { useLocales } from 'expo-localization';

import { normalizeLanguage } from '@/lib/translation/languageTags';
import { useSettingsStore } from '@/stores/settingsStore';
import { useTranslationStore } from '@/stores/translationStore';

/**
 * Returns the languages that the user reads, preferred first: the remembered choice, then the
 * app's language or, while that follows the device, the device's, in which the app may not ship.
 */
export function useReaderLanguages(): string[] {
  const [deviceLocale] = useLocales();
  const appLanguage = useSettingsStore((state) => state.language);
  const rememberedLanguage = useTranslationStore((state) => state.recentLanguages[0]);
  const ownLanguage = appLanguage ?? normalizeLanguage(deviceLocale.languageTag);
  return rememberedLanguage ? [rememberedLanguage, ownLanguage] : [ownLanguage];
}
