import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

export function DynamicsSkeleton({ cardCount = 3 }: { cardCount?: number }) {
  return (
    <SkeletonGroup className="gap-3">
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} className="gap-3 p-3.5">
          <View className="flex-row items-center gap-2.5">
            <Skeleton className="h-9 w-9 rounded-full" />
            <Skeleton className="h-4 w-2/5 rounded-full" />
          </View>
          <Skeleton className="h-4 rounded-full" />
          <Skeleton className="h-4 w-3/5 rounded-full" />
          {index === 0 && <Skeleton className="aspect-[1.9] rounded-thumbnail" />}
        </Card>
      ))}
    </SkeletonGroup>
  );
}
