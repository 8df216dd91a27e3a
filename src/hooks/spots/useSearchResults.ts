import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createSettlementSearchQuery } from '@/api/geo';
import { createSpotListQuery } from '@/api/spots';
import { doesLabelStartWith } from '@/lib/searchInput';
import { convertFilterToQuery, useFilterStore } from '@/stores/filterStore';
import { SPOT_TYPES } from '@/theme/spotTypeIcons';

/**
 * Spots, settlements and types for a non-empty `query`. Each response is cached under its own query,
 * so a slow earlier one never replaces a newer one. The previous results stay until then.
 */
export function useSearchResults(query: string) {
  const { t } = useTranslation();
  const spotFilter = { ...convertFilterToQuery(useFilterStore()), q: query };
  const spotsQuery = useInfiniteQuery({
    ...createSpotListQuery(spotFilter),
    placeholderData: keepPreviousData,
  });
  const settlementsQuery = useQuery({
    ...createSettlementSearchQuery(query),
    placeholderData: keepPreviousData,
  });
  return {
    spotFilter,
    spotsQuery,
    spots: spotsQuery.data?.pages[0]?.items ?? [],
    settlements: settlementsQuery.data?.items ?? [],
    types: SPOT_TYPES.filter((type) => doesLabelStartWith(t(`spots.types.${type}`), query)),
    isCurrent: [spotsQuery, settlementsQuery].every(
      ({ isPending, isPlaceholderData }) => !isPending && !isPlaceholderData,
    ),
  };
}
