import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Page, Schemas } from '@/api/types';
import { PagedList } from '@/components/layout/PagedList';
import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

import { CollectionCard } from './CollectionCard';

interface CollectionCardListProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<Schemas['CollectionSummary']>>>;
  header: ReactElement;
  emptyState: ReactElement;
}

const SKELETON = (
  <SkeletonGroup className="gap-3">
    {Array.from({ length: 3 }, (_, index) => (
      <Card key={index} className="h-[243px]">
        <Skeleton className="h-[168px]" />
        <View className="gap-2 p-4">
          <Skeleton className="h-5 w-3/5 rounded-full" />
          <Skeleton className="h-3.5 w-1/3 rounded-full" />
        </View>
      </Card>
    ))}
  </SkeletonGroup>
);

function renderCard({ item }: { item: Schemas['CollectionSummary'] }) {
  return (
    <View className="pb-3">
      <CollectionCard collection={item} />
    </View>
  );
}

export function CollectionCardList(props: CollectionCardListProps) {
  return <PagedList skeleton={SKELETON} renderItem={renderCard} {...props} />;
}
