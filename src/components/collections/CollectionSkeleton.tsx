import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function CollectionSkeleton() {
  return (
    <SkeletonGroup className="gap-3 px-4">
      <Skeleton className="h-56 rounded-card" />
      <Skeleton className="mt-1 h-3 w-1/3 rounded-full" />
      <Skeleton className="h-7 w-3/4 rounded-full" />
      <Skeleton className="h-4 rounded-full" />
      <Skeleton className="h-11 w-2/5 rounded-full" />
      <Skeleton className="h-44 rounded-card" />
    </SkeletonGroup>
  );
}
