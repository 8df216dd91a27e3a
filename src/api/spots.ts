import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import type { QueryOf } from './types';

export const spotKeys = {
  all: ['spots'] as const,
  detail: (spotId: string) => ['spots', 'detail', spotId] as const,
};

export function createSpotListQuery(query: QueryOf<'/spots'>) {
  return infiniteQueryOptions({
    queryKey: [...spotKeys.all, 'list', query],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi('get', '/spots', { query: { ...query, cursor }, signal }),
    ...cursorPaging,
  });
}

export function createSpotCountQuery(query: QueryOf<'/spot-count'>) {
  return queryOptions({
    queryKey: [...spotKeys.all, 'count', query],
    queryFn: ({ signal }) => callApi('get', '/spot-count', { query, signal }),
  });
}

export function createSpotTypesQuery() {
  return queryOptions({
    queryKey: [...spotKeys.all, 'types'],
    queryFn: ({ signal }) => callApi('get', '/spot-types', { signal }),
  });
}

export function createSpotRegionsQuery(query: QueryOf<'/geo/regions'>) {
  return queryOptions({
    queryKey: [...spotKeys.all, 'regions', query],
    queryFn: ({ signal }) => callApi('get', '/geo/regions', { query, signal }),
  });
}

export function createSpotDetailQuery(spotId: string) {
  return queryOptions({
    queryKey: spotKeys.detail(spotId),
    queryFn: ({ signal }) =>
      callApi('get', '/spots/{spot_id}', { path: { spot_id: spotId }, signal }),
  });
}

export function createRelatedSpotsQuery(spotId: string) {
  return queryOptions({
    queryKey: [...spotKeys.all, 'related', spotId],
    queryFn: ({ signal }) =>
      callApi('get', '/spots/{spot_id}/related', { path: { spot_id: spotId }, signal }),
  });
}

export function createNearbySpotsQuery(query: QueryOf<'/spots-nearby'>) {
  return queryOptions({
    queryKey: [...spotKeys.all, 'nearby', query],
    queryFn: ({ signal }) => callApi('get', '/spots-nearby', { query, signal }),
  });
}
