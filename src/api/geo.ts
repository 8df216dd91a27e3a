import { queryOptions } from '@tanstack/react-query';

import type { Position } from '@/lib/geo/bounds';

import { callApi } from './client';

export function createSettlementSearchQuery(q: string) {
  return queryOptions({
    queryKey: ['geo', 'search', q],
    queryFn: ({ signal }) => callApi('get', '/geo/search', { query: { q }, signal }),
    staleTime: Infinity,
  });
}

export function createReverseGeocodeQuery({ lat, lng }: Position) {
  return queryOptions({
    queryKey: ['geo', 'reverse', lat, lng],
    queryFn: ({ signal }) => callApi('get', '/geo/reverse', { query: { lat, lng }, signal }),
    staleTime: Infinity,
  });
}
