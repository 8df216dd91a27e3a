import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { createSpotRegionsQuery } from '@/api/spots';
import { createBoundsAround, padBounds, type Bounds, type Position } from '@/lib/geo/bounds';
import { resetFilter, useFilterStore } from '@/stores/filterStore';
import { useMapViewStore, type MapDestination } from '@/stores/mapViewStore';

export const CITY_RADIUS_METERS = 10_000;
const STREET_RADIUS_METERS = 1000;

function getDestinationBounds(destination: MapDestination): Bounds {
  if (destination.kind === 'bounds') return padBounds(destination.bounds, STREET_RADIUS_METERS);
  return createBoundsAround(
    destination,
    destination.selectedId ? STREET_RADIUS_METERS : CITY_RADIUS_METERS,
  );
}

/** The bounds of the spots in the filter's country or admin area, once they are known. */
function useFilteredRegion() {
  const { types, countryCode, region } = useFilterStore();
  const { data } = useQuery({
    ...createSpotRegionsQuery({ type: types, countryCode: countryCode ?? undefined }),
    enabled: countryCode !== null,
  });
  const summary = region
    ? data?.regions.find((item) => item.region === region)
    : data?.countries.find((item) => item.countryCode === countryCode);
  return { regionKey: countryCode && `${countryCode}/${region}`, regionBounds: summary?.bounds };
}

interface AutomaticMoveOptions {
  devicePosition: Position | null;
  moveTo: (bounds: Bounds) => void;
  selectMarker: (id: string | undefined) => void;
}

/**
 * Moves the focused Map to, by priority: a destination that another screen set, a newly chosen
 * filter region, and on opening, the device's position.
 */
export function useAutomaticMoves({
  devicePosition,
  moveTo,
  selectMarker,
}: AutomaticMoveOptions): void {
  const isFocused = useIsFocused();
  const destination = useMapViewStore((state) => state.destination);
  const { regionKey, regionBounds } = useFilteredRegion();
  const shownRegionKeyRef = useRef<string | null>(null);
  const hasMovedRef = useRef(false);

  useEffect(() => {
    if (!isFocused) return;
    let bounds: Bounds | undefined;
    if (destination) {
      const selectedId = destination.kind === 'position' ? destination.selectedId : undefined;
      // The filter could hide the marker that the user asked to see.
      if (selectedId) resetFilter();
      selectMarker(selectedId);
      useMapViewStore.setState({ destination: null });
      bounds = getDestinationBounds(destination);
    } else if (regionBounds && regionKey !== shownRegionKeyRef.current) {
      bounds = padBounds(regionBounds, CITY_RADIUS_METERS);
    } else if (devicePosition && !hasMovedRef.current) {
      bounds = createBoundsAround(devicePosition, CITY_RADIUS_METERS);
    }
    if (bounds || regionKey === null) shownRegionKeyRef.current = regionKey;
    if (bounds) {
      hasMovedRef.current = true;
      moveTo(bounds);
    }
  }, [isFocused, destination, regionKey, regionBounds, devicePosition, moveTo, selectMarker]);
}
