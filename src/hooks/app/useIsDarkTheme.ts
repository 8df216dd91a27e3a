import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/stores/settingsStore';

export function useIsDarkTheme(): boolean {
  const systemScheme = useColorScheme();
  const theme = useSettingsStore((state) => state.theme);
  return (theme === 'system' ? systemScheme : theme) === 'dark';
}
