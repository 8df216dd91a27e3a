import type { QueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { ApiError } from '@/api/ApiError';
import { createCollectionDetailQuery, createCollectionListQuery } from '@/api/collections';
import { savedListQuery } from '@/api/reactions';
import { createSpotDetailQuery } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { createSpotWeatherQuery } from '@/api/weather';
import { DAY_MS } from '@/lib/solar/interval';

import { listCachedSpots, listSpotCollectionIds } from './offlineQueries';

const SAVED_SPOT_PAGE_COUNT = 25;
const COLLECTION_PAGE_COUNT = 3;
/** Older spots get their weather once, and again whenever they are opened. */
const FRESH_WEATHER_SPOT_COUNT = 20;
/** A new cover does not change the revision. */
const MAX_SPOT_AGE_MS = 7 * DAY_MS;
const OUTAGE_STATUSES = [null, 429, 503];

type Download = () => Promise<unknown>;

async function downloadSpot(
  queryClient: QueryClient,
  { id, revision }: Schemas['SpotVersion'],
  isSaved: boolean,
): Promise<void> {
  const options = createSpotDetailQuery(id);
  const state = queryClient.getQueryState(options.queryKey);
  const isCurrent =
    state?.data?.revision === revision &&
    state.data.isSaved === isSaved &&
    Date.now() - state.dataUpdatedAt < MAX_SPOT_AGE_MS;
  if (!isCurrent) await queryClient.query({ ...options, staleTime: 0 });
}

function listCoverAndWeatherDownloads(
  queryClient: QueryClient,
  spots: Schemas['SpotDetail'][],
): Download[] {
  const coverUrls = spots.flatMap(({ cover }) => cover?.cardUrl ?? []);
  const weatherQueries = spots
    .map(createSpotWeatherQuery)
    .filter(
      ({ queryKey }, index) =>
        index < FRESH_WEATHER_SPOT_COUNT || !queryClient.getQueryData(queryKey),
    );
  return [
    // A cached cover costs no request. One that the system has evicted is downloaded again.
    ...coverUrls.map((url) => () => Image.prefetch(url, 'disk')),
    ...weatherQueries.map((options) => () => queryClient.query(options)),
  ];
}

/** Runs `downloads` one at a time. It skips one that fails, and rejects when all would fail. */
async function runDownloads(downloads: Download[], signal: AbortSignal): Promise<void> {
  for (const download of downloads) {
    if (signal.aborted) return;
    try {
      await download();
    } catch (error) {
      if (error instanceof ApiError && OUTAGE_STATUSES.includes(error.status)) throw error;
    }
  }
}

/** Loads the spots of `versions`, and the lists that lead to them, into the query cache. */
export async function downloadOfflineSpots(
  queryClient: QueryClient,
  userId: string,
  versions: Schemas['SpotVersion'][],
  signal: AbortSignal,
): Promise<void> {
  const spotPaging = { pages: SAVED_SPOT_PAGE_COUNT, staleTime: 0 };
  const collectionPaging = { pages: COLLECTION_PAGE_COUNT, staleTime: 0 };
  const ownCollections = createCollectionListQuery({ ownerId: userId });
  await runDownloads(
    [
      () => queryClient.infiniteQuery({ ...savedListQuery('spot'), ...spotPaging }),
      () => queryClient.infiniteQuery({ ...savedListQuery('collection'), ...collectionPaging }),
      () => queryClient.infiniteQuery({ ...ownCollections, ...collectionPaging }),
    ],
    signal,
  );

  const savedPages = queryClient.getQueryData(savedListQuery('spot').queryKey)?.pages ?? [];
  const savedIds = new Set(savedPages.flatMap(({ items }) => items.map(({ id }) => id)));
  await runDownloads(
    [
      ...listSpotCollectionIds(queryClient, userId).map(
        (id) => () => queryClient.query({ ...createCollectionDetailQuery(id), staleTime: 0 }),
      ),
      ...versions.map(
        (version) => () => downloadSpot(queryClient, version, savedIds.has(version.id)),
      ),
    ],
    signal,
  );

  const spots = listCachedSpots(queryClient, versions);
  await runDownloads(listCoverAndWeatherDownloads(queryClient, spots), signal);
}
