import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarkerProps } from './types';

const DRAW_DURATION_MS = 500;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function NativeMapMarker({
  position,
  size,
  label,
  isRaised,
  hasChangingContent = false,
  onPress,
  onDragEnd,
  children,
}: MapMarkerProps) {
  const [isDrawn, setIsDrawn] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), DRAW_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={{ latitude: position.lat, longitude: position.lng }}
      anchor={CENTER_ANCHOR}
      accessibilityLabel={label}
      zIndex={isRaised ? 1 : 0}
      // While it tracks, Android renders the marker to a new bitmap many times a second.
      tracksViewChanges={hasChangingContent || !isDrawn}
      stopPropagation
      draggable={onDragEnd !== undefined}
      onPress={onPress}
      onDragEnd={({ nativeEvent: { coordinate } }) =>
        onDragEnd?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      <View
        collapsable={false}
        className="items-center justify-center"
        style={{ width: size, height: size }}
      >
        {children}
      </View>
    </Marker>
  );
}
