import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CARD_GAP, GUTTER, TAB_BAR_HEIGHT } from '@/theme/tokens';

export function useTabBarOffset(): number {
  return Math.max(useSafeAreaInsets().bottom, GUTTER);
}

/** The space that content needs to end clear of the tab bar, or of the home bar outside tabs. */
export function useBottomClearance(): number {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const offset = useTabBarOffset();
  return offset + CARD_GAP + (isInsideTabs ? TAB_BAR_HEIGHT : 0);
}
