import { useInfiniteQuery } from '@tanstack/react-query';

import { savedListQuery } from '@/api/reactions';
import { createSpotListQuery } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { createWorkListQuery } from '@/api/works';
import { useAccount } from '@/hooks/accounts/useAccount';

export type ItemSource = 'all' | 'saved' | 'mine';

/** The spots or works that the item picker offers. `q` does not apply to the saved ones. */
export function useItemCandidates(itemKind: Schemas['ItemKind'], source: ItemSource, q: string) {
  const userId = useAccount()?.id;
  const filter = { q: q || undefined, authorId: source === 'mine' ? userId : undefined };
  const listName = source === 'saved' ? source : itemKind;
  const queries = {
    saved: useInfiniteQuery({ ...savedListQuery(itemKind), enabled: listName === 'saved' }),
    spot: useInfiniteQuery({ ...createSpotListQuery(filter), enabled: listName === 'spot' }),
    work: useInfiniteQuery({ ...createWorkListQuery(filter), enabled: listName === 'work' }),
  };
  return queries[listName];
}
