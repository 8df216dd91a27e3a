import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createSpotCountQuery } from '@/api/spots';
import type { QueryOf } from '@/api/types';

/** "128 spots" or "1,000+ spots". Undefined until the first count arrives. */
export function useSpotCountLabel(query: QueryOf<'/spot-count'>): string | undefined {
  const { t } = useTranslation();
  const { data } = useQuery({ ...createSpotCountQuery(query), placeholderData: keepPreviousData });
  if (!data) return undefined;
  return t(data.isCapped ? 'spots.cappedCount' : 'spots.count', { count: data.count });
}
