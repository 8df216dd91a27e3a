import { latLngBounds, type Map as LeafletMap } from 'leaflet';

import { createBounds, getLongitudeSpan, type Bounds } from '@/lib/geo/bounds';

export interface Insets {
  top: number;
  bottom: number;
}

const MOVE_DURATION_SECONDS = 0.45;

/** Returns the equivalent of `lng` in the copy of the world that `map` shows. */
export function unwrapLongitude(map: LeafletMap, lng: number): number {
  return lng + 360 * Math.round((map.getCenter().lng - lng) / 360);
}

export function moveCamera(
  map: LeafletMap,
  bounds: Bounds,
  insets: Insets,
  animate: boolean,
): void {
  const halfSpan = getLongitudeSpan(bounds) / 2;
  const centerLng = unwrapLongitude(map, bounds.west + halfSpan);
  const target = latLngBounds(
    [bounds.south, centerLng - halfSpan],
    [bounds.north, centerLng + halfSpan],
  );
  map.flyToBounds(target, {
    paddingTopLeft: [0, insets.top],
    paddingBottomRight: [0, insets.bottom],
    animate,
    duration: MOVE_DURATION_SECONDS,
  });
}

export function getVisibleBounds(map: LeafletMap, insets: Insets): Bounds {
  const size = map.getSize();
  const northWest = map.containerPointToLatLng([0, insets.top]);
  const southEast = map.containerPointToLatLng([size.x, size.y - insets.bottom]);
  const center = latLngBounds(northWest, southEast).getCenter();
  return createBounds(center, northWest.lat - southEast.lat, southEast.lng - northWest.lng);
}
