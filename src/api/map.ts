import { queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { spotKeys } from './spots';
import type { QueryOf } from './types';

export const MAX_MARKER_SPOT_IDS = 20;

export function createMarkerListQuery(query: QueryOf<'/map/markers'>) {
  return queryOptions({
    queryKey: [...spotKeys.all, 'markers', query],
    queryFn: ({ signal }) => callApi('get', '/map/markers', { query, signal }),
  });
}

/** The server omits spots that are no longer visible. */
export function createMarkerSpotsQuery(spotIds: string[]) {
  return queryOptions({
    queryKey: [...spotKeys.all, 'markerSpots', spotIds],
    queryFn: async ({ signal }) =>
      spotIds.length > 0
        ? callApi('get', '/spot-summaries', { query: { id: spotIds }, signal })
        : { items: [] },
    select: ({ items }) => items,
  });
}
