import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import type { QueryOf, Schemas } from './types';

type WorkFilter = Omit<QueryOf<'/works'>, 'cursor'>;

export const workKeys = {
  all: ['works'] as const,
  list: (filter: WorkFilter) => [...workKeys.all, 'list', filter] as const,
  detail: (workId: string) => [...workKeys.all, 'detail', workId] as const,
};

export function createWorkListQuery(filter: WorkFilter) {
  return infiniteQueryOptions({
    queryKey: workKeys.list(filter),
    queryFn: ({ pageParam, signal }) =>
      callApi('get', '/works', { query: { ...filter, cursor: pageParam }, signal }),
    ...cursorPaging,
  });
}

export function createWorkDetailQuery(workId: string) {
  return queryOptions({
    queryKey: workKeys.detail(workId),
    queryFn: ({ signal }) =>
      callApi('get', '/works/{work_id}', { path: { work_id: workId }, signal }),
  });
}

export function createWork(body: Schemas['WorkCreate']) {
  return callApi('post', '/works', { body });
}

export function updateWork(workId: string, body: Schemas['WorkUpdate']) {
  return callApi('patch', '/works/{work_id}', { path: { work_id: workId }, body });
}

export function deleteWork(workId: string) {
  return callApi('delete', '/works/{work_id}', { path: { work_id: workId } });
}
