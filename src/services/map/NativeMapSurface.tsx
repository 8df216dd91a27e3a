import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { type MapPressEvent } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { getMapColors } from '@/theme/mapColors';
import { useTheme } from '@/theme/theme';

import { createGoogleMapStyle } from './googleMapStyle';
import { convertBoundsToRegion, convertRegionToBounds } from './regions';
import type { MapSurfaceProps } from './types';

const MOVE_DURATION_MS = 450;

export function NativeMapSurface({
  label,
  requestedBounds,
  insets,
  isStatic = false,
  devicePosition,
  onBoundsChange,
  onPress,
  children,
}: MapSurfaceProps) {
  const { isDark } = useTheme();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const [initialBounds] = useState(requestedBounds);
  const [isReady, setIsReady] = useState(false);
  const googleMapStyle = useMemo(() => createGoogleMapStyle(getMapColors(isDark)), [isDark]);
  const isAnimated = !isMotionReduced && !isStatic && requestedBounds !== initialBounds;

  useEffect(() => {
    if (!isReady) return;
    const region = convertBoundsToRegion(requestedBounds);
    mapRef.current?.animateToRegion(region, isAnimated ? MOVE_DURATION_MS : 0);
  }, [isReady, requestedBounds, isAnimated]);

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // Android reports a marker press to the map too.
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={label}
      style={StyleSheet.absoluteFill}
      initialRegion={convertBoundsToRegion(initialBounds)}
      // Android applies padding to its map object, which exists only once the map is ready.
      mapPadding={isReady && insets ? { ...insets, left: 0, right: 0 } : undefined}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      customMapStyle={googleMapStyle}
      showsUserLocation={Boolean(devicePosition)}
      showsMyLocationButton={false}
      showsPointsOfInterests={false}
      poiClickEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      // Bounds and bearings assume a flat map with north at the top.
      rotateEnabled={false}
      pitchEnabled={false}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => onBoundsChange?.(convertRegionToBounds(region))}
      onPress={handlePress}
    >
      {children}
    </MapView>
  );
}
