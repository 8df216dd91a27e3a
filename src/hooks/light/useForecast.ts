import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { hasStatus } from '@/api/ApiError';
import type { Schemas } from '@/api/types';
import { spotForecastQuery } from '@/api/weather';
import { useAccount } from '@/hooks/accounts/useAccount';
import { HOUR_MS } from '@/lib/solar/interval';
import { deriveSuggestions } from '@/lib/weather/suggestions';

import { useCurrentMinute } from './useCurrentMinute';

/** A member's forecast hours that have not ended, with their suggestions. */
export function useForecast(spot: Schemas['SpotSummary']) {
  const { lat, lng } = spot;
  const isMember = useAccount()?.hasActiveMembership ?? false;
  const query = useQuery({ ...spotForecastQuery(spot), enabled: isMember });
  const now = useCurrentMinute();
  const hourStart = now - (now % HOUR_MS);
  const forecast = useMemo(() => {
    const hours = query.data?.hours.filter(({ time }) => Date.parse(time) >= hourStart) ?? [];
    return { hours, suggestions: hours.length > 0 ? deriveSuggestions(hours, { lat, lng }) : [] };
  }, [query.data, hourStart, lat, lng]);
  // The stored account can predate the expiry of its membership.
  const isLocked = !isMember || hasStatus(query.error, 403);
  return { ...forecast, isLocked, isPending: query.isPending, refetch: query.refetch };
}
