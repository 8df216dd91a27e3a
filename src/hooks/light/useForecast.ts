import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasStatus } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { createSpotForecastQuery } from '@/api/weather';
import { useAccount } from '@/hooks/accounts/useAccount';
import { HOUR_MS } from '@/lib/solar/interval';
import { deriveSuggestions } from '@/lib/weather/suggestions';

import { useCurrentMinute } from './useCurrentMinute';

export function useIsForecastLocked(spot: Schemas['SpotSummary']): boolean {
  const isMember = useAccount()?.hasActiveMembership ?? false;
  const { error } = useQuery({ ...createSpotForecastQuery(spot), enabled: isMember });
  // The stored account can predate the expiry of its membership.
  return !isMember || hasStatus(error, 403);
}

/** The forecast's hours that have not ended, with their suggestions. */
export function useForecast(spot: Schemas['SpotSummary']) {
  const { lat, lng } = spot;
  // `useIsForecastLocked` has already started the request.
  const query = useQuery({ ...createSpotForecastQuery(spot), retryOnMount: false });
  const now = useCurrentMinute();
  const hourStart = now - (now % HOUR_MS);
  const forecast = useMemo(() => {
    const hours = query.data?.hours.filter(({ time }) => Date.parse(time) >= hourStart) ?? [];
    return { hours, suggestions: hours.length > 0 ? deriveSuggestions(hours, { lat, lng }) : [] };
  }, [query.data, hourStart, lat, lng]);
  return { query, ...forecast };
}
