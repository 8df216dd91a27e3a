import { useQuery } from '@tanstack/react-query';

import { createSpotDetailQuery } from '@/api/spots';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { SpotDetailView } from '@/components/spotDetail/SpotDetailView';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/navigation/types';

const skeleton = (
  <SkeletonGroup className="gap-3 px-4">
    <Skeleton className="mb-1 h-[320px] rounded-card" />
    <Skeleton className="h-4 rounded-full" />
    <Skeleton className="h-4 rounded-full" />
    <Skeleton className="h-4 w-2/3 rounded-full" />
    <Skeleton className="mt-4 h-40 rounded-card" />
  </SkeletonGroup>
);

export function SpotDetailScreen({ route }: ScreenProps<'SpotDetail'>) {
  const query = useQuery(createSpotDetailQuery(route.params.spotId));
  return (
    <QueryScreen query={query} skeleton={skeleton}>
      {(spot) => <SpotDetailView key={spot.id} spot={spot} />}
    </QueryScreen>
  );
}
