import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { createWorkListQuery } from '@/api/works';
import { PagedList } from '@/components/layout/PagedList';
import { GUTTER } from '@/theme/tokens';

import { ThumbnailsSkeleton } from './WorkGridSkeleton';
import { WorkMasonry } from './WorkMasonry';
import { WorkThumbnail } from './WorkThumbnail';

const THUMBNAIL_GAP = 8;

interface WorkGridProps {
  header?: ReactElement;
  q?: string;
  types?: Schemas['SpotType'][];
  spotId?: string;
  authorId?: string;
  emptyState: ReactElement;
}

/** A paged masonry grid of works. One author's works form three columns of thumbnails instead. */
export function WorkGrid({ q, types, spotId, authorId, ...listProps }: WorkGridProps) {
  const query = useInfiniteQuery({
    ...createWorkListQuery({ q, type: types, spotId, authorId }),
    placeholderData: keepPreviousData,
  });
  if (!authorId) return <WorkMasonry query={query} {...listProps} />;
  return (
    <PagedList
      {...listProps}
      query={query}
      numColumns={3}
      sidePadding={GUTTER - THUMBNAIL_GAP / 2}
      skeleton={<ThumbnailsSkeleton count={9} />}
      renderItem={({ item }) => (
        <View className="p-1">
          <WorkThumbnail work={item} />
        </View>
      )}
    />
  );
}
