import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 800;

/** One grey shape. `className` gives its size and radius. */
export function Skeleton({ className }: { className: string }) {
  return <View className={clsx('bg-surfaceRaised', className)} />;
}

/** Pulses the shapes inside it, and announces them as loading. */
export function SkeletonGroup({
  className,
  children,
}: {
  className?: string;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

/** The skeleton of a list whose rows have a round or square image and two lines of text. */
export function RowsSkeleton({ rowCount = 6, isRound }: { rowCount?: number; isRound?: boolean }) {
  return (
    <SkeletonGroup className="gap-4 py-2">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} className="flex-row items-center gap-3">
          <Skeleton
            className={isRound ? 'h-11 w-11 rounded-full' : 'h-14 w-14 rounded-thumbnail'}
          />
          <View className="flex-1 gap-2">
            <Skeleton className="h-4 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}
