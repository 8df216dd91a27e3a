import { clsx } from 'clsx';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { LucideIcon } from 'lucide-react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { COMPACT_FONT_SCALE, Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useTheme } from '@/theme/theme';
import { darkPalette } from '@/theme/tokens';

const PEAK_SCALE = 1.4;
const GROW_DURATION_MS = 110;
const SETTLE_SPRING = { damping: 9, stiffness: 320, mass: 0.6 };

/** `photo` and `card` are the small forms: over a photograph, and on a card's surface. */
export type ReactionVariant = 'photo' | 'card' | 'plain';

interface ReactionButtonProps {
  icon: LucideIcon;
  activeColor: 'danger' | 'accentText';
  label: string;
  /** The count in words, for screen readers. */
  countLabel: string;
  variant: ReactionVariant;
  reaction: { isActive: boolean; count: number; toggleReaction: () => void };
}

/** An icon with a count, which pops when it is switched on. Reanimated honours reduced motion. */
export function ReactionButton({
  icon,
  activeColor,
  label,
  countLabel,
  variant,
  reaction: { isActive, count, toggleReaction },
}: ReactionButtonProps) {
  const { formatShortCount } = useFormatters();
  const { colors } = useTheme();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isOnPhoto = variant === 'photo';
  const isSmall = variant !== 'plain';
  const color = isOnPhoto ? 'onPhoto' : 'text';
  const activeTint = (isOnPhoto ? darkPalette : colors)[activeColor];

  function handlePress(): void {
    if (!isActive) {
      void impactAsync(ImpactFeedbackStyle.Light);
      scale.set(
        withSequence(
          withTiming(PEAK_SCALE, { duration: GROW_DURATION_MS }),
          withSpring(1, SETTLE_SPRING),
        ),
      );
    }
    toggleReaction();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={isActive}
      aria-label={`${label}, ${countLabel}`}
      className={clsx(
        'h-11 min-w-11 flex-row items-center justify-center px-2',
        isSmall ? 'gap-1' : 'gap-1.5',
      )}
      onPress={handlePress}
    >
      <Animated.View style={animatedStyle}>
        <Icon
          icon={icon}
          size={isSmall ? 19 : 23}
          color={color}
          tint={isActive ? activeTint : undefined}
          isFilled={isActive}
        />
      </Animated.View>
      <Text
        variant={isSmall ? 'secondaryStrong' : 'body'}
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {formatShortCount(count)}
      </Text>
    </Touchable>
  );
}
