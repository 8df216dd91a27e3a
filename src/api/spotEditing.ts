import { infiniteQueryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import { spotKeys } from './spots';
import type { Schemas } from './types';

export function createSpot(body: Schemas['SpotCreate']) {
  return callApi('post', '/spots', { body });
}

export function editSpot(spotId: string, body: Schemas['SpotUpdate']) {
  return callApi('patch', '/spots/{spot_id}', { path: { spot_id: spotId }, body });
}

export function deleteSpot(spotId: string) {
  return callApi('delete', '/spots/{spot_id}', { path: { spot_id: spotId } });
}

export function revertRevision(spotId: string, number: number) {
  return callApi('post', '/spots/{spot_id}/revisions/{number}/revert', {
    path: { spot_id: spotId, number },
  });
}

export function createRevisionListQuery(spotId: string) {
  return infiniteQueryOptions({
    queryKey: [...spotKeys.all, 'revisions', spotId],
    queryFn: ({ pageParam: cursor, signal }) =>
      callApi('get', '/spots/{spot_id}/revisions', {
        path: { spot_id: spotId },
        query: { cursor },
        signal,
      }),
    ...cursorPaging,
    // A notification about an edit leads here, and must show that edit.
    staleTime: 0,
  });
}
