import { setBackgroundColorAsync } from 'expo-system-ui';
import { vars } from 'nativewind';
import { useEffect, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';

import { createPaperTheme } from './libraryThemes';
import { darkTheme, lightTheme, ThemeContext } from './theme';

export function ThemeProvider({ isDark, children }: { isDark: boolean; children: ReactNode }) {
  const theme = isDark ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const cssVariables = useMemo(() => vars(theme.colors), [theme]);

  // The window behind the screens shows during transitions and keyboard animations.
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={paperTheme}>
        <View className="flex-1 bg-background" style={cssVariables}>
          {children}
        </View>
      </PaperThemeProvider>
    </ThemeContext>
  );
}
