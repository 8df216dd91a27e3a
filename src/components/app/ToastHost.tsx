import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';

import { useTabBarOffset } from '@/hooks/common/useBottomClearance';
import { useFeedbackStore } from '@/stores/feedbackStore';
import { radii, TAB_BAR_HEIGHT } from '@/theme/tokens';

const TOAST_DURATION_MS = 4000;

export function ToastHost() {
  const toast = useFeedbackStore((state) => state.toast);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  // Clears the tab bar, or the button that stays above the keyboard.
  const paddingBottom = useTabBarOffset() + TAB_BAR_HEIGHT + keyboardHeight;

  useEffect(() => {
    // The snackbar is a live region, which iOS does not have.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  if (!toast) return null;
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      onDismiss={() => useFeedbackStore.setState({ toast: null })}
      wrapperStyle={{ paddingBottom, paddingHorizontal: 8, pointerEvents: 'none' }}
      style={{ borderRadius: radii.input }}
    >
      {toast.text}
    </Snackbar>
  );
}
