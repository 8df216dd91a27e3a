import { useQuery } from '@tanstack/react-query';

import { createReverseGeocodeQuery } from '@/api/geo';
import { useFormatters } from '@/hooks/common/useFormatters';
import type { Position } from '@/lib/geo/bounds';

/** "Kyoto, Japan"; undefined while loading, after a failure and on the open sea. */
export function useRegionLabel(position: Position): string | undefined {
  const { formatRegion } = useFormatters();
  const { data } = useQuery(createReverseGeocodeQuery(position));
  return data?.countryCode
    ? formatRegion({ countryCode: data.countryCode, region: data.region })
    : undefined;
}
