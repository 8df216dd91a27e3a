import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function ChatSkeleton() {
  return (
    <SkeletonGroup className="gap-3 p-4">
      <Skeleton className="h-10 w-3/5 rounded-input" />
      <Skeleton className="h-16 w-2/3 self-end rounded-input" />
      <Skeleton className="h-10 w-2/5 rounded-input" />
      <Skeleton className="h-10 w-1/2 self-end rounded-input" />
    </SkeletonGroup>
  );
}
