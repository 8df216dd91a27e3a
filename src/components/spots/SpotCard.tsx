import EyeOff from 'lucide-react-native/icons/eye-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { GoldenHourBadge } from '@/components/light/GoldenHourBadge';
import { SaveButton } from '@/components/reactions/SaveButton';
import { Badge } from '@/components/ui/Badge';
import { PhotoScrim } from '@/components/ui/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/common/useFormatters';
import { useOpenSpot } from '@/hooks/spots/useOpenSpot';

import { SpotCover } from './SpotCover';
import { SpotTypeBadge } from './SpotTypeBadge';

interface SpotCardProps {
  spot: Schemas['SpotSummary'] & { distanceM?: number | null };
}

export const SpotCard = memo(function SpotCard({ spot }: SpotCardProps) {
  const { t } = useTranslation();
  const { formatRegion, formatMeters } = useFormatters();
  const openSpot = useOpenSpot();
  const distance = spot.distanceM == null ? '' : `${formatMeters(spot.distanceM)} · `;
  return (
    <View className="mb-3">
      <Touchable
        role="link"
        className="min-h-[216px] justify-between gap-6 overflow-hidden rounded-card bg-photoBackdrop active:opacity-90"
        onPress={() => openSpot(spot.id)}
      >
        <SpotCover spot={spot} size="card" />
        <PhotoScrim />
        <View className="flex-row flex-wrap justify-between gap-2 p-3">
          <SpotTypeBadge type={spot.type} />
          {spot.status === 'hidden' ? (
            <Badge variant="photo" icon={EyeOff} label={t('common.hidden')} />
          ) : (
            <GoldenHourBadge spot={spot} />
          )}
        </View>
        <View className="px-4 pb-3.5">
          <Text variant="cardTitle" color="onPhoto" numberOfLines={2}>
            {spot.name}
          </Text>
          <Text variant="secondary" color="onPhotoMuted" numberOfLines={1} className="mr-20">
            {distance}
            {formatRegion(spot)}
          </Text>
        </View>
      </Touchable>
      <View className="absolute bottom-0.5 right-2">
        <SaveButton targetType="spot" target={spot} variant="photo" />
      </View>
    </View>
  );
});
