import { queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { saveKeys } from './reactions';

const MAX_OFFLINE_SPOT_COUNT = 500;
const SYNC_INTERVAL_MS = 15 * 60_000;

/** The spots to keep on the device, the most recently saved first. Every save invalidates it. */
export function createOfflineSpotsQuery(userId: string) {
  return queryOptions({
    queryKey: [...saveKeys.all, 'offline', userId],
    queryFn: async ({ signal }) => {
      const { items } = await callApi('get', '/me/offline-spots', { signal });
      return items.slice(0, MAX_OFFLINE_SPOT_COUNT);
    },
    staleTime: SYNC_INTERVAL_MS,
    refetchOnReconnect: 'always',
  });
}
