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
