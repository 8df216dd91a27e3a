import type { ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { useBottomClearance } from '@/hooks/common/useBottomClearance';
import { GUTTER } from '@/theme/tokens';

export function SearchScrollView({ children }: { children: ReactNode }) {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom }}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
