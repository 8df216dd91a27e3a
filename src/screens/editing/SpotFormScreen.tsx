import { useQuery } from '@tanstack/react-query';

import { createSpotDetailQuery } from '@/api/spots';
import { SpotFormView } from '@/components/editing/SpotFormView';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import type { ScreenProps } from '@/navigation/types';

const skeleton = (
  <SkeletonGroup className="gap-10 p-4 pt-10">
    <Skeleton className="h-14 rounded-input" />
    <Skeleton className="h-44 rounded-input" />
    <Skeleton className="h-14 rounded-input" />
  </SkeletonGroup>
);

function SpotEditForm({ spotId }: { spotId: string }) {
  return (
    <QueryScreen query={useQuery(createSpotDetailQuery(spotId))} skeleton={skeleton}>
      {(spot) => <SpotFormView spot={spot} />}
    </QueryScreen>
  );
}

export function SpotFormScreen({ route }: ScreenProps<'SpotForm'>) {
  const spotId = route.params?.spotId;
  return spotId ? <SpotEditForm spotId={spotId} /> : <SpotFormView spot={null} />;
}
