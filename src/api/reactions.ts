import { infiniteQueryOptions } from '@tanstack/react-query';

import { callApi } from './client';
import { cursorPaging } from './queryDefaults';
import type { Schemas } from './types';

export type SaveTargetType = Schemas['SaveTargetType'];

export type Reaction =
  | { kind: 'like'; targetType: Schemas['LikeTargetType']; targetId: string }
  | { kind: 'save'; targetType: SaveTargetType; targetId: string };

export const saveKeys = {
  all: ['saves'] as const,
  list: (targetType: SaveTargetType) => [...saveKeys.all, 'list', targetType] as const,
};

export function sendReaction(reaction: Reaction, isActive: boolean) {
  const method = isActive ? 'put' : 'delete';
  return reaction.kind === 'like'
    ? callApi(method, '/likes/{target_type}/{target_id}', {
        path: { target_type: reaction.targetType, target_id: reaction.targetId },
      })
    : callApi(method, '/saves/{target_type}/{target_id}', {
        path: { target_type: reaction.targetType, target_id: reaction.targetId },
      });
}

/** The summaries of the user's saved spots, works or collections. */
export function savedListQuery<Type extends SaveTargetType>(targetType: Type) {
  return infiniteQueryOptions({
    queryKey: saveKeys.list(targetType),
    queryFn: async ({ pageParam: cursor, signal }) => {
      const page = await callApi('get', '/me/saves', { query: { targetType, cursor }, signal });
      const items = page.items
        .map((item) => item[targetType])
        .filter((item): item is NonNullable<typeof item> => item !== null);
      return { ...page, items };
    },
    ...cursorPaging,
  });
}
