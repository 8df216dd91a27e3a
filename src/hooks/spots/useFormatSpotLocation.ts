import { useFormatters } from '@/hooks/common/useFormatters';

interface LocatedSpot {
  distanceM?: number | null;
  countryCode: string;
}

/** Returns a function that gives a spot's distance if its list has one, and else its country. */
export function useFormatSpotLocation(): (spot: LocatedSpot) => string {
  const { formatCountry, formatMeters } = useFormatters();
  return ({ distanceM, countryCode }) =>
    distanceM == null ? formatCountry(countryCode) : formatMeters(distanceM);
}
