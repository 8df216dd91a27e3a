import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function UserProfileSkeleton() {
  return (
    <SkeletonGroup className="gap-4 px-4 pt-1">
      <View className="flex-row items-center gap-4">
        <Skeleton className="h-[72px] w-[72px] rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-5 w-2/5 rounded-full" />
          <Skeleton className="h-3 w-4/5 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-[41px] rounded-thumbnail" />
      <Skeleton className="h-11 rounded-full" />
      <Skeleton className="h-11 rounded-full" />
      <Skeleton className="h-[216px] rounded-card" />
    </SkeletonGroup>
  );
}
