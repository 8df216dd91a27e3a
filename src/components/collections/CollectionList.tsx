import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { createCollectionListQuery } from '@/api/collections';

import { CollectionCardList } from './CollectionCardList';

interface CollectionListProps {
  header: ReactElement;
  q?: string;
  ownerId?: string;
  emptyState: ReactElement;
}

/** The newest collections, one owner's, or those whose title matches `q`. */
export function CollectionList({ q, ownerId, ...listProps }: CollectionListProps) {
  const query = useInfiniteQuery(createCollectionListQuery({ q, ownerId }));
  return <CollectionCardList query={query} {...listProps} />;
}
