import { create } from 'zustand';

import type { Schemas } from '@/api/types';

export interface SpotFilter {
  types: Schemas['SpotType'][];
  countryCode: string | null;
  region: string | null;
  /** Applies to the Map alone. */
  category: 'all' | 'spots' | 'events';
}

export const EMPTY_FILTER: SpotFilter = {
  types: [],
  countryCode: null,
  region: null,
  category: 'all',
};

/** The filter that Discover, search and the Map share. */
export const useFilterStore = create<SpotFilter>()(() => EMPTY_FILTER);

export function resetFilter(): void {
  useFilterStore.setState(EMPTY_FILTER);
}

export function convertFilterToQuery({ types, countryCode, region }: Omit<SpotFilter, 'category'>) {
  return { type: types, countryCode: countryCode ?? undefined, region: region ?? undefined };
}

export function setFilterTypes(types: SpotFilter['types']): void {
  useFilterStore.setState({ types });
}

/** Counts the conditions that narrow a spot list: each type, the country and the region. */
export function countFilterConditions({ types, countryCode, region }: SpotFilter): number {
  return types.length + (countryCode ? 1 : 0) + (region ? 1 : 0);
}
