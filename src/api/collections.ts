import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import type { QueryOf, Schemas } from './types';

type CollectionFilter = Omit<QueryOf<'/collections'>, 'cursor'>;

export const collectionKeys = {
  all: ['collections'] as const,
  list: (filter: CollectionFilter) => [...collectionKeys.all, 'list', filter] as const,
  choices: (itemId: string) => [...collectionKeys.all, 'choices', itemId] as const,
  detail: (collectionId: string) => [...collectionKeys.all, 'detail', collectionId] as const,
};

export function createCollectionListQuery(filter: CollectionFilter) {
  return infiniteQueryOptions({
    queryKey: collectionKeys.list(filter),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi('get', '/collections', { query: { ...filter, cursor }, signal }),
    ...cursorPaging,
  });
}

/** The user's collections of `itemKind`, each with whether it contains `itemId`. */
export function createCollectionChoicesQuery(itemKind: Schemas['ItemKind'], itemId: string) {
  return infiniteQueryOptions({
    queryKey: collectionKeys.choices(itemId),
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi('get', '/me/collections', { query: { itemKind, itemId, cursor }, signal }),
    ...cursorPaging,
  });
}

export function createCollectionDetailQuery(collectionId: string) {
  return queryOptions({
    queryKey: collectionKeys.detail(collectionId),
    queryFn: ({ signal }) =>
      callApi('get', '/collections/{collection_id}', {
        path: { collection_id: collectionId },
        signal,
      }),
  });
}

export function createCollection(body: Schemas['CollectionCreate']) {
  return callApi('post', '/collections', { body });
}

export function updateCollection(collectionId: string, body: Schemas['CollectionUpdate']) {
  const path = { collection_id: collectionId };
  return callApi('patch', '/collections/{collection_id}', { path, body });
}

export function deleteCollection(collectionId: string) {
  const path = { collection_id: collectionId };
  return callApi('delete', '/collections/{collection_id}', { path });
}

export function setCollectionItem(collectionId: string, itemId: string, isIncluded: boolean) {
  const path = { collection_id: collectionId, item_id: itemId };
  return callApi(isIncluded ? 'put' : 'delete', '/collections/{collection_id}/items/{item_id}', {
    path,
  });
}
