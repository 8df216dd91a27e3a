import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { createSettlementSearchQuery } from '@/api/geo';
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue';

/** Searches settlements as the user types. `isSettled` is false while the result is for older text. */
export function useSettlementSearch(text: string) {
  const query = useDebouncedValue(text);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    ...createSettlementSearchQuery(query),
    placeholderData: keepPreviousData,
  });
  return {
    settlements: data?.items ?? [],
    isSettled: query === text && data !== undefined && !isPlaceholderData,
    error,
    refetch,
  };
}
