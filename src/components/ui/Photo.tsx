import { Image, type ImageContentFit } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { scrimColors } from '@/theme/tokens';

const FADE_DURATION_MS = 180;

interface PhotoProps {
  uri: string;
  blurhash?: string;
  contentFit?: ImageContentFit;
  /** Omit when the surrounding control already has a label. */
  label?: string;
}

/** An image that fills its parent and fades in from its blurhash. */
export function Photo({ uri, blurhash, contentFit = 'cover', label = '' }: PhotoProps) {
  const isMotionReduced = useReducedMotion();
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      placeholder={blurhash ? { blurhash } : undefined}
      placeholderContentFit={contentFit}
      contentFit={contentFit}
      transition={isMotionReduced ? 0 : FADE_DURATION_MS}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Darkens the lower part of a photo, so that text on it stays readable. */
export function PhotoScrim() {
  return (
    <LinearGradient
      colors={scrimColors}
      locations={[0.4, 0.74, 1]}
      style={StyleSheet.absoluteFill}
    />
  );
}
