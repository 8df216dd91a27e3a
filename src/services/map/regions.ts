import type { Region } from 'react-native-maps';

import { createBounds, getBoundsCenter, getLongitudeSpan, type Bounds } from '@/lib/geo/bounds';

// Google Maps normalises both edges of a 360° span to -180°, which leaves no width.
const MAX_LONGITUDE_DELTA = 359;

export function convertBoundsToRegion(bounds: Bounds): Region {
  const { lat, lng } = getBoundsCenter(bounds);
  return {
    latitude: lat,
    longitude: lng,
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: Math.min(getLongitudeSpan(bounds), MAX_LONGITUDE_DELTA),
  };
}

export function convertRegionToBounds(region: Region): Bounds {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  // Android reports east minus west, which is negative across the antimeridian.
  const lngSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return createBounds({ lat: latitude, lng: longitude }, latitudeDelta, lngSpan);
}
