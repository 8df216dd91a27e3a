import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  DefaultTheme as PaperDefaultTheme,
  type MD3Theme,
} from 'react-native-paper';

import type { Theme } from './theme';
import { fontFamilies } from './tokens';

/** Importing `MD3DarkTheme` would bundle all of Paper, because its Babel plugin cannot map that name. */
export function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.inter, letterSpacing: 0 } }),
    colors: {
      ...PaperDefaultTheme.colors,
      primary: colors.accentText,
      onPrimary: colors.background,
      background: colors.background,
      surface: colors.surface,
      surfaceVariant: colors.surfaceRaised,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.textMuted,
      outline: colors.inputBorder,
      error: colors.danger,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      backdrop: colors.photoPill,
      elevation: { ...PaperDefaultTheme.colors.elevation, level3: colors.surface },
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
