import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampOffset, type Size } from '@/lib/media/geometry';

const MIN_PINCH_SCALE = 0.7;
const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const DRAG_THRESHOLD = 12;
const DISMISS_DISTANCE = 120;

export interface ZoomOptions {
  contentSize: Size;
  frameSize: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

/** Pinch and double-tap zoom, panning while zoomed, and a vertical swipe to dismiss. */
export function useZoomGesture({
  contentSize,
  frameSize,
  isZoomed,
  onZoomChange,
  onDismiss,
}: ZoomOptions) {
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function animateTo(targetScale: number, x: number, y: number): void {
    'worklet';
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampOffset(x, contentSize.width * targetScale, frameSize.width)));
    offsetY.set(withTiming(clampOffset(y, contentSize.height * targetScale, frameSize.height)));
    scheduleOnRN(onZoomChange, targetScale > 1);
  }

  /** The offsets that keep the content under (x, y) in place when the scale grows by `factor`. */
  function getAnchoredOffset(x: number, y: number, factor: number): { x: number; y: number } {
    'worklet';
    return {
      x: offsetX.get() * factor + (x - frameSize.width / 2) * (1 - factor),
      y: offsetY.get() * factor + (y - frameSize.height / 2) * (1 - factor),
    };
  }

  const pinch = Gesture.Pinch()
    .withTestId('pinch')
    .onChange(({ focalX, focalY, scaleChange }) => {
      const nextScale = clamp(scale.get() * scaleChange, MIN_PINCH_SCALE, MAX_SCALE);
      const offset = getAnchoredOffset(focalX, focalY, nextScale / scale.get());
      offsetX.set(offset.x);
      offsetY.set(offset.y);
      scale.set(nextScale);
    })
    .onEnd(() => animateTo(Math.max(1, scale.get()), offsetX.get(), offsetY.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DRAG_THRESHOLD * 2)
    .onEnd(({ x, y }) => {
      const offset = getAnchoredOffset(x, y, DOUBLE_TAP_SCALE);
      animateTo(isZoomed ? 1 : DOUBLE_TAP_SCALE, offset.x, offset.y);
    });

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { width, height } = contentSize;
      offsetX.set(clampOffset(offsetX.get() + changeX, width * scale.get(), frameSize.width));
      offsetY.set(clampOffset(offsetY.get() + changeY, height * scale.get(), frameSize.height));
    });

  // Fails on a horizontal drag, which then turns the page.
  const dismissSwipe = Gesture.Pan()
    .withTestId('dismiss-swipe')
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationY }) => offsetY.set(translationY))
    .onEnd(({ translationY }, isSuccess) => {
      if (isSuccess && Math.abs(translationY) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offsetY.set(withTiming(0));
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, pan, dismissSwipe), zoomStyle };
}
