import type { QueryClient } from '@tanstack/react-query';

import { collectionKeys } from './collections';
import { commentKeys } from './comments';
import { dynamicKeys } from './dynamics';
import { saveKeys } from './reactions';
import { spotKeys } from './spots';
import { userKeys } from './users';
import { workKeys } from './works';

/** Refetches every list, detail, marker, cover and count, since one resource appears in many. */
export function invalidateContent(queryClient: QueryClient): void {
  const keySets = [
    spotKeys,
    workKeys,
    collectionKeys,
    dynamicKeys,
    commentKeys,
    saveKeys,
    userKeys,
  ];
  for (const { all: queryKey } of keySets) void queryClient.invalidateQueries({ queryKey });
}
