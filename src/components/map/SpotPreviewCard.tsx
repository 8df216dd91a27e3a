import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { InlineError } from '@/components/layout/InlineError';
import { GoldenHourLine } from '@/components/light/GoldenHourLine';
import { SpotCover } from '@/components/spots/SpotCover';
import { SpotTypeLine } from '@/components/spots/SpotTypeLine';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonGroup } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useMarkerSpots } from '@/hooks/map/useMarkerSpots';
import { useOpenSpot } from '@/hooks/spots/useOpenSpot';
import { getDistanceMeters, type Position } from '@/lib/geo/bounds';

function PreviewSkeleton() {
  return (
    <Card>
      <SkeletonGroup className="flex-row items-center gap-3 p-2.5">
        <Skeleton className="h-24 w-24 rounded-thumbnail" />
        <View className="flex-1 gap-2.5">
          <Skeleton className="h-3 w-2/5 rounded-full" />
          <Skeleton className="h-4 w-4/5 rounded-full" />
          <Skeleton className="h-3 w-3/5 rounded-full" />
        </View>
      </SkeletonGroup>
    </Card>
  );
}

interface SpotPreviewCardProps {
  marker: Schemas['Marker'];
  devicePosition: Position | null;
}

export function SpotPreviewCard({ marker, devicePosition }: SpotPreviewCardProps) {
  const { t } = useTranslation();
  const openSpot = useOpenSpot();
  const { formatMeters, formatRegion } = useFormatters();
  const { data: spots, error, refetch } = useMarkerSpots([marker]);
  if (!spots) return error ? <InlineError error={error} onRetry={refetch} /> : <PreviewSkeleton />;
  const [spot] = spots;
  if (!spot)
    return <Notice icon={EyeOff} iconColor="textMuted" text={t('map.status.spotRemoved')} />;

  const distance = devicePosition && formatMeters(getDistanceMeters(devicePosition, spot));
  return (
    <Card>
      <Touchable
        role="link"
        className="flex-row items-center gap-3 p-2.5"
        onPress={() => openSpot(spot.id)}
      >
        <View className="h-24 w-24 overflow-hidden rounded-thumbnail">
          <SpotCover spot={spot} size="thumbnail" />
        </View>
        <View className="flex-1 gap-0.5">
          <SpotTypeLine type={spot.type} detail={distance} />
          <View className="flex-row items-center gap-2">
            <Text variant="cardTitle" numberOfLines={2} className="flex-1">
              {spot.name}
            </Text>
            <Icon icon={ChevronRight} size={18} color="textMuted" />
          </View>
          <Text variant="secondary" color="textMuted" numberOfLines={1}>
            {formatRegion(spot)}
          </Text>
          <GoldenHourLine spot={spot} />
        </View>
      </Touchable>
    </Card>
  );
}
