import { Image } from 'expo-image';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import type { MediaDetail } from '@/api/media';
import { useZoomGesture, type ZoomOptions } from '@/hooks/media/useZoomGesture';
import { containSize } from '@/lib/media/geometry';

interface ZoomPhotoProps extends Omit<ZoomOptions, 'contentSize'> {
  photo: MediaDetail;
  label: string;
}

export function ZoomPhoto({ photo, label, ...options }: ZoomPhotoProps) {
  const contentSize = containSize(photo, options.frameSize);
  const { gesture, zoomStyle } = useZoomGesture({ ...options, contentSize });
  return (
    <GestureDetector gesture={gesture} touchAction={options.isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} className="flex-1 items-center justify-center overflow-hidden">
        <Animated.View style={[{ pointerEvents: 'none' }, zoomStyle]}>
          <Image
            source={{ uri: photo.url }}
            placeholder={{ blurhash: photo.blurhash }}
            placeholderContentFit="cover"
            // By default, only as many pixels are decoded as the unzoomed view shows.
            allowDownscaling={false}
            accessibilityLabel={label}
            style={contentSize}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
