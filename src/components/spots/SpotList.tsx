import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Page, Schemas } from '@/api/types';
import { PagedList } from '@/components/layout/PagedList';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

import { SpotCard } from './SpotCard';

interface SpotListProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<Schemas['SpotSummary']>>>;
  header: ReactElement;
  emptyState: ReactElement;
}

const skeleton = (
  <SkeletonGroup className="gap-3">
    {Array.from({ length: 3 }, (_, index) => (
      <Card key={index} className="h-[216px] gap-2 p-4">
        <Skeleton className="mb-auto h-7 w-24 rounded-full" />
        <Skeleton className="h-5 w-3/5 rounded-full" />
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
      </Card>
    ))}
  </SkeletonGroup>
);

function renderSpotCard({ item }: { item: Schemas['SpotSummary'] }) {
  return <SpotCard spot={item} />;
}

export function SpotList(props: SpotListProps) {
  return <PagedList {...props} skeleton={skeleton} renderItem={renderSpotCard} />;
}
