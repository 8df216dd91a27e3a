import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  type SharedValue,
} from 'react-native-reanimated';

import type { Schemas } from '@/api/types';
import { SpotCover } from '@/components/spots/SpotCover';
import { SpotTypeBadge } from '@/components/spots/SpotTypeBadge';
import { SpotSubtitle } from '@/components/translation/SpotSubtitle';
import { PhotoScrim } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import type { SpotTranslationState } from '@/hooks/translation/useSpotTranslation';
import { scrimColors } from '@/theme/tokens';

export const HERO_HEIGHT = 380;
const TOP_SCRIM_HEIGHT = 120;

interface SpotHeroProps {
  spot: Schemas['SpotDetail'];
  translation: SpotTranslationState;
  scrollOffset: SharedValue<number>;
}

/** The photo header. It stretches when the screen is pulled down. */
export function SpotHero({ spot, translation, scrollOffset }: SpotHeroProps) {
  const isMotionReduced = useReducedMotion();
  const { displayedSpot, textStyle } = translation;
  const stretchStyle = useAnimatedStyle(() => {
    const pullDistance = isMotionReduced ? 0 : Math.max(0, -scrollOffset.get());
    return {
      transform: [{ translateY: -pullDistance / 2 }, { scale: 1 + pullDistance / HERO_HEIGHT }],
    };
  });
  return (
    <View className="justify-end bg-photoBackdrop pt-32" style={{ minHeight: HERO_HEIGHT }}>
      <Animated.View style={[StyleSheet.absoluteFill, stretchStyle]}>
        <SpotCover spot={spot} size="card" />
        <LinearGradient
          colors={[scrimColors[1], scrimColors[0]]}
          style={{ height: TOP_SCRIM_HEIGHT }}
        />
        <PhotoScrim />
      </Animated.View>
      <View className="gap-1.5 p-4">
        <SpotTypeBadge type={spot.type} />
        <Text role="heading" selectable variant="title" color="onPhoto" style={textStyle}>
          {displayedSpot.name}
        </Text>
        <SpotSubtitle translation={translation} />
      </View>
    </View>
  );
}
