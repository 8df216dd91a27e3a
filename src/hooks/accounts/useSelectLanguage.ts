import { useLocales } from 'expo-localization';

import { selectUiLanguage, type UiLanguage } from '@/i18n/languages';
import { useSettingsStore } from '@/stores/settingsStore';

import { useAccount } from './useAccount';
import { useSaveAccount } from './useSaveAccount';

/** Returns a function that sets the language of the app and of its emails. Null follows the device. */
export function useSelectLanguage(): (language: UiLanguage | null) => void {
  const account = useAccount();
  const saveAccount = useSaveAccount();
  const deviceLanguage = selectUiLanguage(useLocales().map((locale) => locale.languageCode));
  return (language) => {
    useSettingsStore.setState({ language });
    // Offline, the app changes its language and the emails keep theirs.
    if (account) saveAccount({ language: language ?? deviceLanguage }).catch(() => undefined);
  };
}
