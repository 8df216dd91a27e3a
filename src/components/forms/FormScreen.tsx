import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from '@/components/layout/BottomBar';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GUTTER } from '@/theme/tokens';

interface FormScreenProps {
  title: string;
  headerAction?: ReactNode;
  /** The submit button. It stays above the keyboard. */
  footer: ReactNode;
  children: ReactNode;
}

export function FormScreen({ title, headerAction, footer, children }: FormScreenProps) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <ScreenHeader title={title}>{headerAction}</ScreenHeader>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        style={{ flex: 1 }}
      >
        <View className="gap-5 p-4" style={{ paddingBottom: footerHeight }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
      >
        <BottomBar>{footer}</BottomBar>
      </KeyboardStickyView>
    </Screen>
  );
}
