import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { inboxKeys } from '@/api/messages';
import { createNotificationListQuery, markNotificationsRead } from '@/api/notifications';
import type { Schemas } from '@/api/types';

import { restartQueries } from './inboxCache';
import { useIsScreenVisible } from './useIsScreenVisible';

/** Showing the list marks it read. The loaded rows keep their unread mark until the next fetch. */
export function useNotificationList(category: Schemas['NotificationCategory']) {
  const queryClient = useQueryClient();
  const query = useInfiniteQuery(createNotificationListQuery(category));
  const isVisible = useIsScreenVisible();
  const { mutate: markRead } = useMutation({
    mutationFn: markNotificationsRead,
    onSuccess: () => restartQueries(queryClient, inboxKeys.unreadCounts),
  });
  const items = query.data?.pages.flatMap((page) => page.items) ?? [];
  const until = items.find((item) => !item.read)?.createdAt;

  // `dataUpdatedAt` repeats a failed request after the next fetch.
  useEffect(() => {
    if (isVisible && until) markRead({ category, until });
  }, [isVisible, category, until, markRead, query.dataUpdatedAt]);

  return query;
}
