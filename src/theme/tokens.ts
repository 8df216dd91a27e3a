/** Design tokens. Tailwind, Paper and React Navigation all read this file. */

export const darkPalette = {
  background: '#0B0A08',
  surface: '#15130F',
  surfaceRaised: '#201C16',
  glass: 'rgba(21, 19, 15, 0.94)',
  text: '#F6F2EA',
  textMuted: '#A79D91',
  accent: '#FFB23E',
  accentSoft: '#362913',
  accentText: '#FFB23E',
  onAccent: '#0B0A08',
  blueHour: '#8FB4FF',
  danger: '#FF7A6B',
  success: '#7ED9A0',
  border: 'rgba(255, 255, 255, 0.09)',
  inputBorder: '#766C61',
};

export type Palette = typeof darkPalette;

export const lightPalette: Palette = {
  background: '#FFF9F0',
  surface: '#FFFFFF',
  surfaceRaised: '#F5ECDD',
  glass: 'rgba(255, 255, 255, 0.95)',
  text: '#221A12',
  textMuted: '#6B5B48',
  accent: '#FFB23E',
  accentSoft: '#FFEFD4',
  accentText: '#8A5300',
  onAccent: '#0B0A08',
  blueHour: '#2A55B8',
  danger: '#B3301F',
  success: '#1E6B3E',
  border: 'rgba(34, 26, 18, 0.10)',
  inputBorder: '#94846F',
};

/** Colours drawn over a photograph, which are the same in both themes. */
export const photoColors = {
  onPhoto: '#FFFFFF',
  onPhotoMuted: '#E6E0D6',
  photoPill: 'rgba(11, 10, 8, 0.68)',
  photoBackdrop: '#0B0A08',
};

export const scrimColors = [
  'rgba(11, 10, 8, 0)',
  'rgba(11, 10, 8, 0.55)',
  'rgba(11, 10, 8, 0.88)',
] as const;

export const spotTypeColors = {
  railway: '#FF7A6B',
  urban: '#6EC1FF',
  nature: '#7ED9A0',
  architecture: '#C9B8A3',
  culture: '#FF9F5A',
  nightscape: '#A99BFF',
  portrait: '#FF9EC7',
  wildlife: '#C3D960',
  transport: '#FFD95A',
  aerial: '#5ADBD6',
  other: '#B4B4B4',
};

export const fontFamilies = {
  inter: 'Inter_400Regular',
  'inter-medium': 'Inter_500Medium',
  'inter-semibold': 'Inter_600SemiBold',
  'inter-bold': 'Inter_700Bold',
};

export const radii = { sheet: 28, card: 22, input: 18, thumbnail: 16 };

export const GUTTER = 16;
export const CARD_GAP = 12;
export const TAB_BAR_HEIGHT = 64;
export const SLIDE_SPRING = { damping: 26, stiffness: 280, mass: 1 };
