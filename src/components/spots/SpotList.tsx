import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Page, Schemas } from '@/api/types';
import { PagedList } from '@/components/layout/PagedList';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

import { SpotCard } from './SpotCard';

interface SpotListProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<Schemas['SpotSummary']>>>;
  header: ReactElement;
  emptyState: ReactElement;
}

const skeleton = (
  <SkeletonGroup className="gap-3">
    <Skeleton className="h-[216px] rounded-card" />
    <Skeleton className="h-[216px] rounded-card" />
    <Skeleton className="h-[216px] rounded-card" />
  </SkeletonGroup>
);

function renderSpotCard({ item }: { item: Schemas['SpotSummary'] }) {
  return <SpotCard spot={item} />;
}

export function SpotList(props: SpotListProps) {
  return <PagedList {...props} skeleton={skeleton} renderItem={renderSpotCard} />;
}
