import type { QueryClient } from '@tanstack/react-query';

import { collectionKeys } from '@/api/collections';
import { saveKeys } from '@/api/reactions';
import { userKeys } from '@/api/users';

/** Resolves when the collection queries on screen have been refetched. */
export function invalidateCollections(queryClient: QueryClient): Promise<void> {
  void queryClient.invalidateQueries({ queryKey: saveKeys.all });
  void queryClient.invalidateQueries({ queryKey: userKeys.all });
  return queryClient.invalidateQueries({ queryKey: collectionKeys.all });
}
