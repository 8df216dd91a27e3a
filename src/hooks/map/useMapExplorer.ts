import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Schemas } from '@/api/types';
import {
  containsPosition,
  createBoundsAround,
  getBoundsCenter,
  getDistanceMeters,
  type Bounds,
  type Position,
} from '@/lib/geo/bounds';
import { getExpansionBounds } from '@/lib/geo/clusters';
import { useMapViewStore } from '@/stores/mapViewStore';

import { CITY_RADIUS_METERS, useAutomaticMoves } from './useAutomaticMoves';
import { useLocateAction } from './useLocateAction';
import { getLastViewedBounds, useMapCamera } from './useMapCamera';
import { useMarkers } from './useMarkers';
import { useMarkerSelection } from './useMarkerSelection';

// The preview card and the buttons above it cover this share of the view's height.
const PREVIEW_HEIGHT_RATIO = 0.3;

/** The Map's camera, markers, selection and device position, and the moves that connect them. */
export function useMapExplorer() {
  const { width } = useWindowDimensions();
  const { requestedBounds, visibleBounds, setVisibleBounds, moveTo, centerOn } =
    useMapCamera(getLastViewedBounds);
  const markerState = useMarkers(visibleBounds);
  const { markers } = markerState;
  const { selectedMarker, selectMarker } = useMarkerSelection(markers);
  const locateAction = useLocateAction((position) =>
    moveTo(createBoundsAround(position, CITY_RADIUS_METERS)),
  );
  useAutomaticMoves({ devicePosition: locateAction.devicePosition, moveTo, selectMarker });

  const markersInView = useMemo(() => {
    const center = getBoundsCenter(visibleBounds);
    return markers
      .filter((marker) => containsPosition(visibleBounds, marker))
      .sort((a, b) => getDistanceMeters(center, a) - getDistanceMeters(center, b));
  }, [markers, visibleBounds]);

  function recordBounds(bounds: Bounds): void {
    setVisibleBounds(bounds);
    useMapViewStore.setState({ lastViewport: bounds });
  }

  function previewMarker(marker: Schemas['Marker']): void {
    selectMarker(marker.id);
    const { south, north } = visibleBounds;
    if (marker.lat < south + (north - south) * PREVIEW_HEIGHT_RATIO) centerOn(marker);
  }

  function expandCluster(items: Position[], expansionZoom: number): void {
    selectMarker(undefined);
    moveTo(getExpansionBounds(items, expansionZoom, width));
  }

  return {
    ...markerState,
    ...locateAction,
    requestedBounds,
    visibleBounds,
    markersInView,
    selectedMarker,
    moveTo,
    recordBounds,
    previewMarker,
    expandCluster,
    clearSelection: () => selectMarker(undefined),
  };
}
