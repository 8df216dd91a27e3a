import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { createMessageListQuery, inboxKeys } from '@/api/messages';
import type { Schemas } from '@/api/types';

/** Cancels first: `invalidateQueries` would reuse a first load that predates the change. */
export async function restartQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function refreshThreads(queryClient: QueryClient): void {
  void restartQueries(queryClient, inboxKeys.threads);
  void restartQueries(queryClient, inboxKeys.unreadCounts);
}

/** Adds `message` to its thread's list, or refetches the list if a sequence number is missing. */
export async function insertMessage(
  queryClient: QueryClient,
  message: Schemas['MessageDetail'],
): Promise<void> {
  const { queryKey } = createMessageListQuery(message.threadId);
  // A running fetch would overwrite the insertion with a list that predates the message.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  await queryClient.cancelQueries({ queryKey });

  const list = queryClient.getQueryData(queryKey);
  const [newestPage, ...olderPages] = list?.pages ?? [];
  const expectedSequence = (newestPage?.items[0]?.sequence ?? 0) + 1;
  if (list && newestPage && message.sequence === expectedSequence) {
    const page = { ...newestPage, items: [message, ...newestPage.items] };
    queryClient.setQueryData(queryKey, { ...list, pages: [page, ...olderPages] });
  }
  refreshThreads(queryClient);
  if (wasFetching || !list || message.sequence > expectedSequence) {
    await queryClient.invalidateQueries({ queryKey });
  }
}
