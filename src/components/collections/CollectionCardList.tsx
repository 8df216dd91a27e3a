import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Page, Schemas } from '@/api/types';
import { PagedList } from '@/components/layout/PagedList';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

import { CollectionCard } from './CollectionCard';

interface CollectionCardListProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<Schemas['CollectionSummary']>>>;
  header: ReactElement;
  emptyState: ReactElement;
}

const SKELETON = (
  <SkeletonGroup className="gap-3">
    <Skeleton className="h-[243px] rounded-card" />
    <Skeleton className="h-[243px] rounded-card" />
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
