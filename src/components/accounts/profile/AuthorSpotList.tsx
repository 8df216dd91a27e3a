import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { createSpotListQuery } from '@/api/spots';
import { SpotList } from '@/components/spots/SpotList';

interface AuthorSpotListProps {
  authorId: string;
  header: ReactElement;
  emptyState: ReactElement;
}

export function AuthorSpotList({ authorId, ...listProps }: AuthorSpotListProps) {
  return <SpotList query={useInfiniteQuery(createSpotListQuery({ authorId }))} {...listProps} />;
}
