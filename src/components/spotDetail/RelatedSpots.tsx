import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createRelatedSpotsQuery } from '@/api/spots';
import type { Schemas } from '@/api/types';
import { InlineError } from '@/components/layout/InlineError';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { useShowOnMap } from '@/hooks/common/useShowOnMap';
import { resetFilter } from '@/stores/filterStore';

import { SpotCarousel } from './SpotCarousel';

export function RelatedSpots({ spot }: { spot: Schemas['SpotDetail'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showOnMap = useShowOnMap();
  const isOnline = useIsOnline();
  const query = useQuery(createRelatedSpotsQuery(spot.id));

  function showNearbyOnMap(): void {
    resetFilter();
    showOnMap({ kind: 'position', lat: spot.lat, lng: spot.lng, selectedId: spot.id });
  }

  if (query.isPending) {
    return (
      <SkeletonGroup className="flex-row gap-2.5 pb-11 pt-11">
        <Skeleton className="h-[100px] w-[150px] rounded-thumbnail" />
        <Skeleton className="h-[100px] flex-1 rounded-thumbnail" />
      </SkeletonGroup>
    );
  }
  if (!query.data) return isOnline && <InlineError error={query.error} onRetry={query.refetch} />;

  const { nearbySpots, sameTypeSpots } = query.data;
  return (
    <>
      <SpotCarousel
        title={t('spots.nearby')}
        action={{ label: t('common.seeOnMap'), onPress: showNearbyOnMap }}
        spots={nearbySpots}
      />
      <SpotCarousel
        title={t('spots.sameType', { type: t(`spots.types.${spot.type}`) })}
        action={{
          label: t('common.seeAll'),
          onPress: () => navigation.navigate('SpotType', { type: spot.type }),
        }}
        spots={sameTypeSpots.filter(({ id }) => !nearbySpots.some((nearby) => nearby.id === id))}
      />
    </>
  );
}
