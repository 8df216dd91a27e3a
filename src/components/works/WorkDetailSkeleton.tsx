import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function WorkDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton className="aspect-[3/2]" />
      <View className="gap-4 p-4">
        <Skeleton className="h-6 w-1/3 rounded-full" />
        <Skeleton className="h-4 w-4/5 rounded-full" />
        <Skeleton className="h-9 w-1/2 rounded-full" />
        <Skeleton className="h-32 rounded-card" />
      </View>
    </SkeletonGroup>
  );
}
