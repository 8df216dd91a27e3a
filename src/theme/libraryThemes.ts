import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { fontFamilies } from './tokens';

export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const base = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.inter, letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: colors.accentText,
      onPrimary: colors.background,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceRaised,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.inputBorder,
      error: colors.danger,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      backdrop: colors.photoPill,
      elevation: { ...base.colors.elevation, level3: colors.surface },
    },
  };
}

export function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.accent,
    },
  };
}
