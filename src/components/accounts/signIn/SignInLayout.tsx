import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import Sunrise from 'lucide-react-native/icons/sunrise';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SignInArtwork } from '@/components/artwork/SignInArtwork';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/theme';
import { GUTTER } from '@/theme/tokens';

const FORM_HEIGHT = 500;
const MIN_ARTWORK_HEIGHT = 140;
const FADE_HEIGHT = 72;
/** Keeps the error text and the button under the focused field above the keyboard. */
const KEYBOARD_CLEARANCE = 130;

interface SignInLayoutProps {
  onClose: () => void;
  children: ReactNode;
}

export function SignInLayout({ onClose, children }: SignInLayoutProps) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const artworkHeight = Math.max(height - FORM_HEIGHT, MIN_ARTWORK_HEIGHT + insets.top);

  return (
    <View className="flex-1 bg-background">
      <StatusBar style="light" />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        bounces={false}
      >
        <View className="justify-end" style={{ height: artworkHeight }}>
          <View className="absolute inset-0 bottom-px">
            <SignInArtwork />
          </View>
          {/* The artwork's foreground is dark, and would fade to a light page through grey. */}
          {isDark ? (
            <LinearGradient
              colors={[`${colors.background}00`, colors.background]}
              style={{ height: FADE_HEIGHT }}
            />
          ) : (
            <View className="h-7 rounded-t-sheet bg-background" />
          )}
        </View>
        <View className="gap-3 px-6" style={{ paddingBottom: insets.bottom + GUTTER }}>
          <View className="flex-row items-center gap-2">
            <Icon icon={Sunrise} size={22} color="accentText" />
            <Text variant="secondaryStrong" className="uppercase tracking-[2px]">
              Standpoint
            </Text>
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
      <View className="absolute left-4" style={{ top: insets.top + 8 }}>
        <IconButton icon={X} label={t('common.close')} variant="photo" onPress={onClose} />
      </View>
    </View>
  );
}
