import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { createMarkerListQuery } from '@/api/map';
import type { Schemas } from '@/api/types';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';
import { scaleBounds, type Bounds } from '@/lib/geo/bounds';
import { convertFilterToQuery, useFilterStore } from '@/stores/filterStore';

const PAN_DEBOUNCE_MS = 250;
const NO_MARKERS: Schemas['MarkerList'] = { items: [], isTruncated: false };

/** Markers load beyond the visible bounds, to cover the area under the controls and a short pan. */
export const OVERSCAN_FACTOR = 1.5;

/** Loads the markers around `visibleBounds`. The last result stays until the next one arrives. */
export function useMarkers(visibleBounds: Bounds) {
  const filter = useFilterStore();
  const settledBounds = useDebouncedValue(visibleBounds, PAN_DEBOUNCE_MS);
  const { data, error, refetch } = useQuery(
    createMarkerListQuery({
      ...scaleBounds(settledBounds, OVERSCAN_FACTOR),
      ...convertFilterToQuery(filter),
      category: filter.category,
    }),
  );
  // `placeholderData` would drop the old markers when a request fails.
  const [lastResult, setLastResult] = useState(NO_MARKERS);
  if (data && data !== lastResult) setLastResult(data);

  return {
    markers: lastResult.items,
    isTruncated: lastResult.isTruncated,
    /** True if `markers` is the result for the present bounds and filter. */
    isCurrent: data !== undefined && settledBounds === visibleBounds,
    error,
    refetch,
  };
}
