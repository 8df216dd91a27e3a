import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { SLIDE_SPRING } from '@/theme/tokens';

interface SlidingPillProps {
  slotCount: number;
  slotIndex: number;
  color: string;
}

/** The highlight behind the selected one of `slotCount` equal slots. Fills its parent. */
export function SlidingPill({ slotCount, slotIndex, color }: SlidingPillProps) {
  const [trackWidth, setTrackWidth] = useState(0);
  const slotWidth = trackWidth / slotCount;
  const position = useDerivedValue(() => withSpring(slotIndex, SLIDE_SPRING));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: position.get() * slotWidth }],
  }));
  return (
    <View
      className="absolute inset-0"
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
    >
      <Animated.View
        style={[
          { flex: 1, width: slotWidth, borderRadius: 999, backgroundColor: color },
          slideStyle,
        ]}
      />
    </View>
  );
}
