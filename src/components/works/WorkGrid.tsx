import { useInfiniteQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { workListQuery } from '@/api/works';
import { PagedList } from '@/components/layout/PagedList';
import { CARD_GAP, GUTTER } from '@/theme/tokens';

import { MasonrySkeleton, ThumbnailsSkeleton } from './WorkGridSkeleton';
import { WorkThumbnail } from './WorkThumbnail';
import { WorkTile } from './WorkTile';

type ItemInfo = { item: Schemas['WorkSummary'] };

const THUMBNAIL_GAP = 8;

const MASONRY_LAYOUT = {
  masonry: true,
  numColumns: 2,
  sidePadding: GUTTER - CARD_GAP / 2,
  skeleton: <MasonrySkeleton />,
  renderItem: ({ item }: ItemInfo) => (
    <View className="px-1.5 pb-1">
      <WorkTile work={item} />
    </View>
  ),
};

const PROFILE_LAYOUT = {
  numColumns: 3,
  sidePadding: GUTTER - THUMBNAIL_GAP / 2,
  skeleton: <ThumbnailsSkeleton count={9} />,
  renderItem: ({ item }: ItemInfo) => (
    <View className="p-1">
      <WorkThumbnail work={item} aspectRatio={3 / 4} />
    </View>
  ),
};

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
  const query = useInfiniteQuery(workListQuery({ q, type: types, spotId, authorId }));
  const layout = authorId ? PROFILE_LAYOUT : MASONRY_LAYOUT;
  return <PagedList query={query} {...layout} {...listProps} />;
}
