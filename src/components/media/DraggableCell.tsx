import type { ReactNode } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const LONG_PRESS_DURATION_MS = 300;
const DRAG_SCALE = 1.08;
const CELL_PADDING = 4;

interface DraggableCellProps {
  size: number;
  /** Receives the distance dragged, measured in cells. */
  onDrop: (offset: { x: number; y: number }) => void;
  children: ReactNode;
}

/** A square grid cell that follows the finger after a long press. */
export function DraggableCell({ size, onDrop, children }: DraggableCellProps) {
  const translation = useSharedValue<{ x: number; y: number } | null>(null);

  const drag = Gesture.Pan()
    .activateAfterLongPress(LONG_PRESS_DURATION_MS)
    .onStart(() => translation.set({ x: 0, y: 0 }))
    .onUpdate((event) => translation.set({ x: event.translationX, y: event.translationY }))
    .onEnd((event, isSuccess) => {
      const offset = { x: event.translationX / size, y: event.translationY / size };
      if (isSuccess) scheduleOnRN(onDrop, offset);
    })
    .onFinalize(() => translation.set(null));

  const dragStyle = useAnimatedStyle(() => {
    const offset = translation.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: withTiming(offset ? DRAG_SCALE : 1) },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[{ width: size, height: size, padding: CELL_PADDING }, dragStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
