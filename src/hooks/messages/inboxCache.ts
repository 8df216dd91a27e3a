import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { createMessageListQuery, inboxKeys } from '@/api/messages';
import type { Schemas } from '@/api/types';

/** Cancels first: `invalidateQueries` would reuse a first load that predates the change. */
export async function restartQueries(queryCache: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryCache.cancelQueries({ queryKey });
  await queryCache.invalidateQueries({ queryKey });
}

export function refreshThreads(queryCache: QueryClient): void {
  void restartQueries(queryCache, inboxKeys.threads);
  void restartQueries(queryCache, inboxKeys.unreadCounts);
}

/** Adds `message` to its thread's list, or refetches the list if a sequence number is missing. */
export async function insertMessage(
  queryCache: QueryClient,
  message: Schemas['MessageDetail'],
): Promise<void> {
  const { queryKey } = createMessageListQuery(message.threadId);
  // A running fetch would overwrite the insertion with a list that predates the message.
  const wasFetching = queryCache.isFetching({ queryKey }) > 0;
  await queryCache.cancelQueries({ queryKey });

  const list = queryCache.getQueryData(queryKey);
  const [newestPage, ...olderPages] = list?.pages ?? [];
  const expectedSequence = (newestPage?.items[0]?.sequence ?? 0) + 1;
  if (list && newestPage && message.sequence === expectedSequence) {
    const page = { ...newestPage, items: [message, ...newestPage.items] };
    queryCache.setQueryData(queryKey, { ...list, pages: [page, ...olderPages] });
  }
  refreshThreads(queryCache);
  if (wasFetching || !list || message.sequence > expectedSequence) {
    await queryCache.invalidateQueries({ queryKey });
  }
}
