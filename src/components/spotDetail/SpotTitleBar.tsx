import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import Languages from 'lucide-react-native/icons/languages';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import type { Schemas } from '@/api/types';
import { BackButton } from '@/components/layout/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { MenuButton } from '@/components/ui/MenuButton';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { useSpotEditingActions } from '@/hooks/editing/useSpotEditingActions';
import { useReportActions } from '@/hooks/moderation/useReportActions';
import { shareLink } from '@/lib/shareLink';
import { useTheme } from '@/theme/theme';

import { HERO_HEIGHT } from './SpotHero';

const FADE_START_OFFSET = HERO_HEIGHT - 200;
const FADE_END_OFFSET = HERO_HEIGHT - 140;

interface SpotTitleBarProps {
  spot: Schemas['SpotDetail'];
  title: string;
  scrollOffset: SharedValue<number>;
  onTranslate: () => void;
}

/** Buttons over the photo header, which become a solid title bar as the header scrolls away. */
export function SpotTitleBar({ spot, title, scrollOffset, onTranslate }: SpotTitleBarProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const editingActions = useSpotEditingActions(spot);
  const reportActions = useReportActions({ type: 'spot', id: spot.id, authorId: spot.author.id });
  const translateAction = {
    label: t('translation.translate'),
    icon: Languages,
    onPress: onTranslate,
  };
  const variant = isCollapsed ? 'surface' : 'photo';

  useAnimatedReaction(
    () => scrollOffset.get() >= FADE_END_OFFSET,
    (isPastHeader, wasPastHeader) => {
      if (isPastHeader !== wasPastHeader) scheduleOnRN(setIsCollapsed, isPastHeader);
    },
  );
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [FADE_START_OFFSET, FADE_END_OFFSET], [0, 1], 'clamp'),
  }));

  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }, fadeStyle]}
      />
      <View className="flex-row items-center gap-2 px-4 py-2">
        <BackButton variant={variant} />
        <Text
          variant="cardTitle"
          className="ml-1 flex-1"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {isCollapsed && title}
        </Text>
        <IconButton
          icon={Share}
          label={t('common.share')}
          variant={variant}
          onPress={() => shareLink(spot.name, `spots/${spot.id}`)}
        />
        <MenuButton
          title={title}
          actions={[translateAction, ...editingActions, ...reportActions]}
          variant={variant}
        />
      </View>
    </View>
  );
}
