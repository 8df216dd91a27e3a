import { useQuery } from '@tanstack/react-query';

import { createCollectionDetailQuery } from '@/api/collections';
import { CollectionSkeleton } from '@/components/collections/CollectionSkeleton';
import { CollectionView } from '@/components/collections/CollectionView';
import { QueryScreen } from '@/components/layout/QueryScreen';
import type { ScreenProps } from '@/navigation/types';

export function CollectionDetailScreen({ route }: ScreenProps<'CollectionDetail'>) {
  const query = useQuery(createCollectionDetailQuery(route.params.collectionId));
  return (
    <QueryScreen query={query} skeleton={<CollectionSkeleton />}>
      {(collection) => <CollectionView collection={collection} onRefresh={query.refetch} />}
    </QueryScreen>
  );
}
