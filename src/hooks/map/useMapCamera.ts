import { useCallback, useState } from 'react';

import {
  createBounds,
  getLongitudeSpan,
  WORLD_BOUNDS,
  type Bounds,
  type Position,
} from '@/lib/geo/bounds';
import { useMapViewStore } from '@/stores/mapViewStore';

export function getLastViewedBounds(): Bounds {
  return useMapViewStore.getState().lastViewport ?? WORLD_BOUNDS;
}

/** Tracks what a map shows, and moves it. */
export function useMapCamera(getInitialBounds: () => Bounds) {
  const [requestedBounds, setRequestedBounds] = useState(getInitialBounds);
  const [visibleBounds, setVisibleBounds] = useState(requestedBounds);

  // The copy makes the map return to bounds that were requested before.
  const moveTo = useCallback((bounds: Bounds) => setRequestedBounds({ ...bounds }), []);

  /** Multiplies the visible width by `spanFactor`. The box is flat, so that its width sets the zoom. */
  function centerOn(position: Position, spanFactor = 1): void {
    const lngSpan = getLongitudeSpan(visibleBounds) * spanFactor;
    moveTo(createBounds(position, lngSpan / 100, lngSpan));
  }

  return { requestedBounds, visibleBounds, setVisibleBounds, moveTo, centerOn };
}
