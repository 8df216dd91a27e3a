import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import type { Schemas } from './types';

export const inboxKeys = {
  all: ['inbox'],
  unreadCounts: ['inbox', 'unreadCounts'],
  threads: ['inbox', 'threads'],
  messages: ['inbox', 'messages'],
  notifications: ['inbox', 'notifications'],
} as const;

/** A suspended app misses socket events, so these queries refetch on every mount and focus. */
export const alwaysStale = { staleTime: 0 };

export const unreadCountsQuery = queryOptions({
  ...alwaysStale,
  queryKey: inboxKeys.unreadCounts,
  queryFn: ({ signal }) => callApi('get', '/unread-counts', { signal }),
});

export const threadListQuery = infiniteQueryOptions({
  ...alwaysStale,
  ...cursorPaging,
  queryKey: [...inboxKeys.threads, 'list'],
  queryFn: ({ pageParam, signal }) =>
    callApi('get', '/threads', { query: { cursor: pageParam }, signal }),
});

export function createThreadQuery(threadId: string) {
  return queryOptions({
    ...alwaysStale,
    queryKey: [...inboxKeys.threads, 'detail', threadId],
    queryFn: ({ signal }) =>
      callApi('get', '/threads/{thread_id}', { path: { thread_id: threadId }, signal }),
  });
}

export function createMessageListQuery(threadId: string) {
  return infiniteQueryOptions({
    ...alwaysStale,
    ...cursorPaging,
    queryKey: [...inboxKeys.messages, threadId],
    queryFn: ({ pageParam, signal }) =>
      callApi('get', '/threads/{thread_id}/messages', {
        path: { thread_id: threadId },
        query: { cursor: pageParam },
        signal,
      }),
  });
}

export function openThread(userId: string) {
  return callApi('post', '/threads', { body: { userId } });
}

export function postMessage(threadId: string, body: Schemas['MessageCreate']) {
  return callApi('post', '/threads/{thread_id}/messages', { path: { thread_id: threadId }, body });
}

export function postThreadRead(threadId: string, sequence: number) {
  return callApi('post', '/threads/{thread_id}/read', {
    path: { thread_id: threadId },
    body: { sequence },
  });
}
