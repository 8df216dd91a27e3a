import { colorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useSettingsStore } from '@/stores/settingsStore';

export function useIsDarkTheme(): boolean {
  const systemScheme = useColorScheme();
  const theme = useSettingsStore((state) => state.theme);
  // System views, such as the photo picker and the share sheet, follow the user's choice too.
  useEffect(() => colorScheme.set(theme), [theme]);
  return (theme === 'system' ? systemScheme : theme) === 'dark';
}
