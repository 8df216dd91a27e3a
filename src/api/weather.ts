import { queryOptions } from '@tanstack/react-query';

import { callApi } from './client';

export const WEATHER_TTL_MS = 30 * 60_000;
const MIN_STALE_TIME_MS = 60_000;

export const weatherKeys = { all: ['weather'] as const };

interface SpotPosition {
  id: string;
  lat: number;
  lng: number;
}

interface SnapshotQuery {
  state: { data?: { fetchedAt: string }; dataUpdatedAt: number };
}

/** The time that a snapshot spent in the server's cache counts towards its TTL. */
function getRemainingTtl({ state: { data, dataUpdatedAt } }: SnapshotQuery): number {
  const ageMs = data ? Math.max(0, dataUpdatedAt - Date.parse(data.fetchedAt)) : WEATHER_TTL_MS;
  return Math.max(MIN_STALE_TIME_MS, WEATHER_TTL_MS - ageMs);
}

// The keys hold the position, so that a moved spot never shows the weather of its old one.
export function createSpotWeatherQuery({ id, lat, lng }: SpotPosition) {
  return queryOptions({
    queryKey: [...weatherKeys.all, 'current', id, lat, lng],
    queryFn: ({ signal }) =>
      callApi('get', '/spots/{spot_id}/weather', { path: { spot_id: id }, signal }),
    staleTime: (query) => getRemainingTtl(query),
    refetchInterval: WEATHER_TTL_MS,
  });
}

export function createSpotForecastQuery({ id, lat, lng }: SpotPosition) {
  return queryOptions({
    queryKey: [...weatherKeys.all, 'forecast', id, lat, lng],
    queryFn: ({ signal }) =>
      callApi('get', '/spots/{spot_id}/forecast', { path: { spot_id: id }, signal }),
    staleTime: (query) => getRemainingTtl(query),
    refetchInterval: WEATHER_TTL_MS,
  });
}
