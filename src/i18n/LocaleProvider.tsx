import { useLocales } from 'expo-localization';
import { createContext, useLayoutEffect, useMemo, type ReactNode } from 'react';

import { useSettingsStore } from '@/stores/settingsStore';

import { createFormatters } from './formatters';
import { i18n } from './i18n';
import { selectUiLanguage } from './languages';

export const FormattersContext = createContext(createFormatters('en', false));

/** Follows the device's language until the user chooses one. */
export function LocaleProvider({ children }: { children: ReactNode }) {
  const deviceLocales = useLocales();
  const chosenLanguage = useSettingsStore((state) => state.language);
  const language =
    chosenLanguage ?? selectUiLanguage(deviceLocales.map((locale) => locale.languageCode));
  const isImperial = ['us', 'uk'].includes(deviceLocales[0].measurementSystem ?? 'metric');
  const formatters = useMemo(() => createFormatters(language, isImperial), [language, isImperial]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
