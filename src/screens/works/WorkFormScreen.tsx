import { useQuery } from '@tanstack/react-query';

import { createSpotDetailQuery } from '@/api/spots';
import { createWorkDetailQuery } from '@/api/works';
import { QueryScreen } from '@/components/layout/QueryScreen';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { WorkForm } from '@/components/works/WorkForm';
import type { ScreenProps } from '@/navigation/types';

const FORM_SKELETON = (
  <SkeletonGroup className="gap-5 p-4">
    <Skeleton className="h-40 rounded-card" />
    <Skeleton className="h-28 rounded-input" />
    <Skeleton className="h-14 rounded-input" />
  </SkeletonGroup>
);

function WorkEditForm({ workId }: { workId: string }) {
  return (
    <QueryScreen query={useQuery(createWorkDetailQuery(workId))} skeleton={FORM_SKELETON}>
      {(work) => <WorkForm work={work} />}
    </QueryScreen>
  );
}

function LinkedWorkForm({ spotId }: { spotId: string }) {
  return (
    <QueryScreen query={useQuery(createSpotDetailQuery(spotId))} skeleton={FORM_SKELETON}>
      {({ id, name, type }) => <WorkForm spot={{ id, name, type }} />}
    </QueryScreen>
  );
}

export function WorkFormScreen({ route: { params } }: ScreenProps<'WorkForm'>) {
  if (params?.workId) return <WorkEditForm workId={params.workId} />;
  return params?.spotId ? <LinkedWorkForm spotId={params.spotId} /> : <WorkForm />;
}
