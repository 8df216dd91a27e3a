import { infiniteQueryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { alwaysStale, inboxKeys } from './messages';
import { cursorPaging } from './queryDefaults';
import type { Schemas } from './types';

export function createNotificationListQuery(category: Schemas['NotificationCategory']) {
  return infiniteQueryOptions({
    ...alwaysStale,
    ...cursorPaging,
    queryKey: [...inboxKeys.notifications, category],
    queryFn: ({ pageParam, signal }) =>
      callApi('get', '/notifications', { query: { category, cursor: pageParam }, signal }),
  });
}

export function markNotificationsRead(body: Schemas['NotificationsRead']) {
  return callApi('post', '/notifications/read', { body });
}
