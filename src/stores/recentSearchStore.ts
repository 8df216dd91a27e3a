import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './deviceStorage';

const MAX_RECENT_SEARCHES = 8;

interface RecentSearchState {
  queries: string[];
}

export const useRecentSearchStore = create<RecentSearchState>()(
  persist((): RecentSearchState => ({ queries: [] }), createPersistOptions('recentSearches')),
);

export function addRecentSearch(query: string): void {
  if (query === '') return;
  useRecentSearchStore.setState(({ queries }) => {
    const otherQueries = queries.filter((other) => other.toLowerCase() !== query.toLowerCase());
    return { queries: [query, ...otherQueries].slice(0, MAX_RECENT_SEARCHES) };
  });
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ queries: [] });
}
