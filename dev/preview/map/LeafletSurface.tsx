import './leaflet.css';

import type { LeafletMouseEvent } from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { wrapLongitude, type Bounds } from '@/lib/geo/bounds';
import type { MapSurfaceProps } from '@/services/map/types';

import { BaseMapCanvas } from './BaseMapCanvas';
import { getVisibleBounds, moveCamera } from './camera';
import { LeafletMarker } from './LeafletMarker';
import { LeafletMapContext, useLeafletMap } from './useLeafletMap';

const NO_INSETS = { top: 0, bottom: 0 };

export function LeafletSurface({
  label,
  requestedBounds,
  insets = NO_INSETS,
  isStatic = false,
  devicePosition,
  onBoundsChange,
  onPress,
  children,
}: MapSurfaceProps) {
  const { map, isVisible, attachMap } = useLeafletMap(isStatic);
  const isMotionReduced = useReducedMotion();
  const appliedBoundsRef = useRef<Bounds | null>(null);

  const reportBounds = useEffectEvent(() => map && onBoundsChange?.(getVisibleBounds(map, insets)));
  const reportPress = useEffectEvent(({ latlng }: LeafletMouseEvent) =>
    onPress?.({ lat: latlng.lat, lng: wrapLongitude(latlng.lng) }),
  );

  useEffect(() => {
    const handlers = {
      moveend: () => reportBounds(),
      click: (event: LeafletMouseEvent) => reportPress(event),
    };
    map?.on(handlers);
    return () => void map?.off(handlers);
  }, [map]);

  useEffect(() => {
    if (!map || !isVisible || appliedBoundsRef.current === requestedBounds) return;
    const isAnimated = appliedBoundsRef.current !== null && !isStatic && !isMotionReduced;
    appliedBoundsRef.current = requestedBounds;
    moveCamera(map, requestedBounds, insets, isAnimated);
  }, [map, isVisible, requestedBounds, insets, isStatic, isMotionReduced]);

  return (
    <div ref={attachMap} role="group" aria-label={label} style={{ position: 'absolute' }}>
      {map && (
        <LeafletMapContext value={map}>
          <BaseMapCanvas map={map} insetTop={insets.top} />
          {devicePosition && (
            <LeafletMarker position={devicePosition} size={40} label="Device position">
              <View className="h-10 w-10 items-center justify-center">
                <View className="absolute inset-0 rounded-full bg-blueHour opacity-20" />
                <View className="h-4 w-4 rounded-full border-2 border-onPhoto bg-blueHour" />
              </View>
            </LeafletMarker>
          )}
          {children}
        </LeafletMapContext>
      )}
    </div>
  );
}
