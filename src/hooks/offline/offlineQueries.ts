/** Moves the queries of saved spots between the query cache and the device's storage. */
import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { collectionKeys, createCollectionListQuery } from '@/api/collections';
import { createOfflineSpotsQuery } from '@/api/offline';
import { savedListQuery, saveKeys } from '@/api/reactions';
import { createSpotDetailQuery } from '@/api/spots';
import { createSpotForecastQuery, createSpotWeatherQuery, weatherKeys } from '@/api/weather';
import { writeOfflineQueries, type StoredQuery } from '@/stores/offlineStorage';

/** The prefixes of every key that can be stored. */
export function listOfflineKeyPrefixes(userId: string): QueryKey[] {
  return [
    saveKeys.all,
    weatherKeys.all,
    collectionKeys.list({ ownerId: userId }),
    collectionKeys.detail('').slice(0, -1),
    createSpotDetailQuery('').queryKey.slice(0, -1),
  ];
}

/** The cached collections of spots that the user owns or has saved. */
export function listSpotCollectionIds(queryClient: QueryClient, userId: string): string[] {
  const lists = [
    queryClient.getQueryData(createCollectionListQuery({ ownerId: userId }).queryKey),
    queryClient.getQueryData(savedListQuery('collection').queryKey),
  ];
  const collections = lists.flatMap((list) => list?.pages.flatMap((page) => page.items) ?? []);
  return [
    ...new Set(collections.filter(({ itemKind }) => itemKind === 'spot').map(({ id }) => id)),
  ];
}

export function listCachedSpots(queryClient: QueryClient, versions: { id: string }[]) {
  return versions.flatMap(
    ({ id }) => queryClient.getQueryData(createSpotDetailQuery(id).queryKey) ?? [],
  );
}

function readCachedQueries(queryClient: QueryClient, queryKeys: QueryKey[]): StoredQuery[] {
  return queryKeys.flatMap((queryKey) => {
    const state = queryClient.getQueryState(queryKey);
    if (state?.data === undefined) return [];
    return { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  });
}

export async function storeOfflineQueries(queryClient: QueryClient, userId: string): Promise<void> {
  const { queryKey: versionsKey } = createOfflineSpotsQuery(userId);
  const versions = queryClient.getQueryData(versionsKey);
  if (!versions) return;
  const spots = listCachedSpots(queryClient, versions);
  const listKeys = [
    versionsKey,
    saveKeys.list('spot'),
    saveKeys.list('collection'),
    collectionKeys.list({ ownerId: userId }),
    ...listSpotCollectionIds(queryClient, userId).map(collectionKeys.detail),
  ];
  const spotKeys = [
    ...spots.flatMap((spot) => [
      createSpotDetailQuery(spot.id).queryKey,
      createSpotWeatherQuery(spot).queryKey,
    ]),
    ...spots.map((spot) => createSpotForecastQuery(spot).queryKey),
  ];
  await writeOfflineQueries(
    userId,
    readCachedQueries(queryClient, listKeys),
    readCachedQueries(queryClient, spotKeys),
  );
}

/** Fills the queries that have no data yet. A screen shows them at once, and refetches them. */
export function restoreOfflineQueries(queryClient: QueryClient, queries: StoredQuery[]): void {
  for (const { queryKey, data, updatedAt } of queries) {
    if (queryClient.getQueryData(queryKey) !== undefined) continue;
    queryClient.setQueryData(queryKey, data, { updatedAt });
    const { queryHash } = queryClient.defaultQueryOptions({ queryKey });
    // `invalidateQueries` would scan the whole cache for each key.
    queryClient.getQueryCache().get(queryHash)?.invalidate();
  }
}
