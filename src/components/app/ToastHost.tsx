import { Snackbar } from 'react-native-paper';

import { useTabBarOffset } from '@/hooks/common/useBottomClearance';
import { useFeedbackStore } from '@/stores/feedbackStore';
import { radii, TAB_BAR_HEIGHT } from '@/theme/tokens';

const TOAST_DURATION_MS = 4000;

export function ToastHost() {
  const toast = useFeedbackStore((state) => state.toast);
  const paddingBottom = useTabBarOffset() + TAB_BAR_HEIGHT;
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
