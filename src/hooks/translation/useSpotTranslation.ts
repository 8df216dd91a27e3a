import type { TextStyle } from 'react-native';

import type { Schemas } from '@/api/types';

export interface SpotTranslationState {
  /** The spot with its text fields in the language that is on screen. */
  displayedSpot: Schemas['SpotDetail'];
  isTranslated: boolean;
  /** Aligns the displayed text for its language's writing direction. */
  textStyle: TextStyle;
}

export function useSpotTranslation(spot: Schemas['SpotDetail']): SpotTranslationState {
  return { displayedSpot: spot, isTranslated: false, textStyle: {} };
}
