import { createContext, useContext } from 'react';

import { darkPalette, lightPalette, photoColors } from './tokens';

export const darkTheme = { isDark: true, colors: { ...darkPalette, ...photoColors } };
export const lightTheme = { isDark: false, colors: { ...lightPalette, ...photoColors } };

export type Theme = typeof darkTheme;
export type ColorName = keyof Theme['colors'];

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
