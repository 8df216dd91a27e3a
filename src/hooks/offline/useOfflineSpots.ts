import { focusManager, partialMatchKey, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createOfflineSpotsQuery } from '@/api/offline';
import { deleteOfflineQueries, readOfflineQueries } from '@/stores/offlineStorage';

import { downloadOfflineSpots } from './downloadOfflineSpots';
import {
  listOfflineKeyPrefixes,
  restoreOfflineQueries,
  storeOfflineQueries,
} from './offlineQueries';

const WRITE_DELAY_MS = 2000;

/** Loads the stored copy of `userId` and returns true. Without a user, deletes the copy. */
function useRestoredQueries(userId: string | undefined): boolean {
  const queryClient = useQueryClient();
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    if (!userId) return void deleteOfflineQueries();
    // Garbage collection would drop a saved spot that no screen has opened for five minutes.
    for (const prefix of listOfflineKeyPrefixes(userId)) {
      queryClient.setQueryDefaults(prefix, { gcTime: Infinity });
    }
    const controller = new AbortController();
    void readOfflineQueries(userId).then((queries) => {
      if (controller.signal.aborted) return;
      restoreOfflineQueries(queryClient, queries);
      setIsRestored(true);
    });
    return () => controller.abort();
  }, [queryClient, userId]);
  return isRestored;
}

/** Stores the copy shortly after one of its queries changes, and when the app leaves the screen. */
function useStoredQueries(userId: string | undefined): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!userId) return;
    const prefixes = listOfflineKeyPrefixes(userId);
    let timer: ReturnType<typeof setTimeout> | undefined;

    const writePendingChanges = () => {
      if (timer === undefined) return;
      clearTimeout(timer);
      timer = undefined;
      storeOfflineQueries(queryClient, userId).catch((error) =>
        console.warn('storing the offline spots failed; the previous copy remains', error),
      );
    };
    const unsubscribeFromFocus = focusManager.subscribe(writePendingChanges);
    const unsubscribeFromCache = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (!prefixes.some((prefix) => partialMatchKey(event.query.queryKey, prefix))) return;
      timer ??= setTimeout(writePendingChanges, WRITE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribeFromFocus();
      unsubscribeFromCache();
    };
  }, [queryClient, userId]);
}

/** Keeps the spots of `userId` on the device. Mount it anew for each user. */
export function useOfflineSpots(userId: string | undefined): void {
  const queryClient = useQueryClient();
  const isRestored = useRestoredQueries(userId);
  useStoredQueries(isRestored ? userId : undefined);
  const { data: versions, dataUpdatedAt } = useQuery({
    ...createOfflineSpotsQuery(userId ?? ''),
    enabled: isRestored,
  });

  useEffect(() => {
    if (!userId || !versions) return;
    const controller = new AbortController();
    // A download that the network interrupts resumes with the refetch on reconnection.
    downloadOfflineSpots(queryClient, userId, versions, controller.signal).catch(() => undefined);
    return () => controller.abort();
  }, [queryClient, userId, versions, dataUpdatedAt]);
}
