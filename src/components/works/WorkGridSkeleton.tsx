import { View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';

const MASONRY_COLUMNS = [
  ['h-32', 'h-56', 'h-32'],
  ['h-52', 'h-32', 'h-44'],
];

export function MasonrySkeleton() {
  return (
    <SkeletonGroup className="flex-row">
      {MASONRY_COLUMNS.map((heightClasses, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-5 px-1.5">
          {heightClasses.map((heightClass, rowIndex) => (
            <View key={rowIndex} className="gap-2.5">
              <Skeleton className={`${heightClass} rounded-thumbnail`} />
              <Skeleton className="h-3 w-4/5 rounded-full" />
              <Skeleton className="h-3 w-2/5 rounded-full" />
            </View>
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function ThumbnailsSkeleton({ count }: { count: number }) {
  return (
    <SkeletonGroup className="flex-row flex-wrap">
      {Array.from({ length: count }, (_, index) => (
        <View key={index} className="w-1/3 p-1">
          <Skeleton className="aspect-[3/4] rounded-thumbnail" />
        </View>
      ))}
    </SkeletonGroup>
  );
}
