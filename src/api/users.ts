import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';

export const userKeys = {
  all: ['users'] as const,
  blocked: ['users', 'blocked'] as const,
  profile: (userId: string) => ['users', 'profile', userId] as const,
};

export function createUserProfileQuery(userId: string) {
  return queryOptions({
    queryKey: userKeys.profile(userId),
    queryFn: ({ signal }) =>
      callApi('get', '/users/{user_id}', { path: { user_id: userId }, signal }),
  });
}

export const blockedUsersQuery = infiniteQueryOptions({
  queryKey: userKeys.blocked,
  queryFn: ({ pageParam, signal }) =>
    callApi('get', '/blocks', { query: { cursor: pageParam }, signal }),
  ...cursorPaging,
});

export function setUserBlocked(userId: string, isBlocked: boolean) {
  return callApi(isBlocked ? 'put' : 'delete', '/blocks/{user_id}', { path: { user_id: userId } });
}
