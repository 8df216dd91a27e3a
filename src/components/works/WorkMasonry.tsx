import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Page, Schemas } from '@/api/types';
import { PagedList } from '@/components/layout/PagedList';
import { CARD_GAP, GUTTER } from '@/theme/tokens';

import { MasonrySkeleton } from './WorkGridSkeleton';
import { WorkTile } from './WorkTile';

interface WorkMasonryProps {
  query: UseInfiniteQueryResult<InfiniteData<Page<Schemas['WorkSummary']>>>;
  header?: ReactElement;
  emptyState: ReactElement;
}

export function WorkMasonry(props: WorkMasonryProps) {
  return (
    <PagedList
      {...props}
      masonry
      numColumns={2}
      sidePadding={GUTTER - CARD_GAP / 2}
      skeleton={<MasonrySkeleton />}
      renderItem={({ item }) => (
        <View className="px-1.5 pb-1">
          <WorkTile work={item} />
        </View>
      )}
    />
  );
}
