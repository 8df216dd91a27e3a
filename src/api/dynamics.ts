import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import type { Schemas } from './types';

export type Dynamic = Schemas['DynamicDetail'];
export type DynamicCategory = Schemas['DynamicCategory'];

export const dynamicKeys = {
  all: ['dynamics'] as const,
  list: (category?: DynamicCategory) => [...dynamicKeys.all, 'list', { category }] as const,
  detail: (dynamicId: string) => [...dynamicKeys.all, 'detail', dynamicId] as const,
};

export function createDynamicListQuery(category?: DynamicCategory) {
  return infiniteQueryOptions({
    queryKey: dynamicKeys.list(category),
    queryFn: ({ pageParam, signal }) =>
      callApi('get', '/dynamics', { query: { category, cursor: pageParam }, signal }),
    ...cursorPaging,
  });
}

export function createDynamicDetailQuery(dynamicId: string) {
  return queryOptions({
    queryKey: dynamicKeys.detail(dynamicId),
    queryFn: ({ signal }) =>
      callApi('get', '/dynamics/{dynamic_id}', { path: { dynamic_id: dynamicId }, signal }),
  });
}

export function createDynamic(body: Schemas['DynamicCreate']) {
  return callApi('post', '/dynamics', { body });
}

export function deleteDynamic(dynamicId: string) {
  return callApi('delete', '/dynamics/{dynamic_id}', { path: { dynamic_id: dynamicId } });
}
