import { useQuery } from '@tanstack/react-query';

import { createMarkerSpotsQuery } from '@/api/map';
import type { Schemas } from '@/api/types';

/** Loads the names and covers of the spots among at most `MAX_MARKER_SPOT_IDS` markers. */
export function useMarkerSpots(markers: Schemas['Marker'][]) {
  const spotIds = markers.filter(({ kind }) => kind === 'spot').map(({ id }) => id);
  return useQuery(createMarkerSpotsQuery(spotIds));
}
