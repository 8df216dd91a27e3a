import type { QueryClient } from '@tanstack/react-query';

import { collectionKeys } from '@/api/collections';
import { commentKeys, type CommentTarget } from '@/api/comments';
import { dynamicKeys } from '@/api/dynamics';
import { spotKeys } from '@/api/spots';
import { workKeys } from '@/api/works';

/** Refetches the target's comments, and the queries whose screens show its comment count. */
export function invalidateComments(queryClient: QueryClient, target: CommentTarget): Promise<void> {
  const countKeys = {
    spot: spotKeys.detail(target.targetId),
    work: workKeys.detail(target.targetId),
    collection: collectionKeys.detail(target.targetId),
    dynamic: dynamicKeys.all,
  };
  void queryClient.invalidateQueries({ queryKey: countKeys[target.targetType] });
  return queryClient.invalidateQueries({ queryKey: commentKeys.target(target) });
}
